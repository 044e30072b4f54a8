import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { deleteEntries, saveEntries } from './repositories/revisionEntries';
import { dailyTotals, revisionEntries } from './schema';
import type { WriteScope } from './scope';
import { createTestDatabase } from '../../test/createTestDatabase';
import { buildEntry } from '../../test/factories/buildEntry';

const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');

const entries = fc
  .record({
    id: ids,
    page: fc.constantFrom(582, 583),
    date: fc.constantFrom('2027-03-01', '2027-03-02'),
    durationSec: fc.constantFrom(0, 4, 5, 90, 7200, 7201),
  })
  .map(buildEntry);

const writes = fc.oneof(
  fc.array(entries).map((rows) => (scope: WriteScope) => saveEntries(scope, rows)),
  fc.array(ids).map((entryIds) => (scope: WriteScope) => deleteEntries(scope, entryIds)),
  ids.map((id) => async ({ db }: WriteScope) => {
    await db.delete(revisionEntries).where(eq(revisionEntries.id, id));
  }),
);

function computeTotals(rows: (typeof revisionEntries.$inferSelect)[]) {
  return [...new Set(rows.map(({ date }) => date))].sort().map((date) => {
    const dateRows = rows.filter((row) => row.date === date);
    const liveRows = dateRows.filter((row) => row.deletedAt === null);
    const timedRows = liveRows.filter(({ durationSec }) => durationSec >= 5 && durationSec <= 7200);
    return {
      date,
      rowCount: dateRows.length,
      entryCount: liveRows.length,
      pageCount: new Set(liveRows.map(({ page }) => page)).size,
      timedEntryCount: timedRows.length,
      timedDurationSec: timedRows.reduce((sum, row) => sum + row.durationSec, 0),
    };
  });
}

test('dailyTotals matches the entries after any sequence of writes', async () => {
  const { read, write } = await createTestDatabase();
  for (const writeEntries of fc.sample(writes, { seed: 20270301, numRuns: 300 })) {
    await write(writeEntries);
    const rows = await read(({ db }) => db.select().from(revisionEntries));
    const totals = await read(({ db }) => db.select().from(dailyTotals).orderBy(dailyTotals.date));
    expect(totals).toMatchObject(computeTotals(rows));
  }
});
