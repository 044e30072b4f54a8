import { MAX_TIMED_DURATION_SEC, MIN_TIMED_DURATION_SEC } from '../domain/entries';

type TriggerRow = 'new' | 'old';

/** Returns, for each total in `dailyTotals`, a SQL expression for the amount that `row` adds. */
function getAmounts(row: TriggerRow) {
  const isLive = `${row}.deletedAt is null`;
  const isTimed = `${isLive}
    and ${row}.durationSec between ${MIN_TIMED_DURATION_SEC} and ${MAX_TIMED_DURATION_SEC}`;
  const isOnlyEntryOfPage = `not exists (
    select 1 from revisionEntries
    where userId = ${row}.userId and page = ${row}.page and date = ${row}.date
      and deletedAt is null and rowid != ${row}.rowid)`;
  return Object.entries({
    rowCount: '1',
    entryCount: `(${isLive})`,
    pageCount: `(${isLive} and ${isOnlyEntryOfPage})`,
    timedEntryCount: `(${isTimed})`,
    timedDurationSec: `(${isTimed}) * ${row}.durationSec`,
  });
}

const newAmounts = getAmounts('new');
const oldAmounts = getAmounts('old');

const ADD_NEW_ROW = `
  insert into dailyTotals (userId, date, ${newAmounts.map(([total]) => total).join()})
  values (new.userId, new.date, ${newAmounts.map(([, amount]) => amount).join()})
  on conflict (userId, date) do update
  set ${newAmounts.map(([total]) => `${total} = ${total} + excluded.${total}`).join()};`;

const SUBTRACT_OLD_ROW = `
  update dailyTotals
  set ${oldAmounts.map(([total, amount]) => `${total} = ${total} - ${amount}`).join()}
  where userId = old.userId and date = old.date;
  delete from dailyTotals where userId = old.userId and date = old.date and rowCount = 0;`;

function defineTrigger(name: string, event: string, body: string): string {
  return `
    drop trigger if exists ${name};
    create trigger ${name} after ${event} on revisionEntries begin ${body} end;`;
}

/**
 * Keeps `dailyTotals` equal to the entries, whichever code writes them. The exception is
 * `insert or replace`, which fires no delete trigger: use an upsert.
 *
 * Drizzle's schema cannot declare triggers, and a migration that rebuilds a table drops them,
 * so this script runs after the migrations.
 */
export const TRIGGERS_SCRIPT = [
  defineTrigger('dailyTotals_insert', 'insert', ADD_NEW_ROW),
  defineTrigger('dailyTotals_delete', 'delete', SUBTRACT_OLD_ROW),
  defineTrigger(
    'dailyTotals_update',
    'update of userId, page, date, durationSec, deletedAt',
    SUBTRACT_OLD_ROW + ADD_NEW_ROW,
  ),
].join('');
