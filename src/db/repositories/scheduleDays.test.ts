import { startPause } from './pauses';
import { deleteEntries, saveEntries } from './revisionEntries';
import {
  findEarliestDay,
  findLatestFreshDay,
  getEntryWatermark,
  saveScheduleDay,
} from './scheduleDays';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { buildEntry } from '../../../test/factories/buildEntry';
import { buildScheduleDay } from '../../../test/factories/buildScheduleDay';

/** Stores 1, 2 and 4 March. Only 1 March has an entry. */
async function createStoredDays() {
  const { read, write } = await createTestDatabase();
  const entry = buildEntry({ date: '2027-03-01' });
  await write(async (scope) => {
    await saveEntries(scope, [entry]);
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-04']) {
      await saveScheduleDay(
        scope,
        buildScheduleDay({ date }),
        await getEntryWatermark(scope, date),
      );
    }
  });
  return {
    read,
    write,
    entry,
    addEntry: (date: string) => write((scope) => saveEntries(scope, [buildEntry({ date })])),
    findFreshDate: async (lastDate: string) =>
      (await read((scope) => findLatestFreshDay(scope, lastDate)))?.date,
  };
}

test('finds the latest stored day that is not in the future', async () => {
  const { findFreshDate } = await createStoredDays();
  expect(await findFreshDate('2027-03-03')).toBe('2027-03-02');
});

test('treats a day with no earlier entry as fresh', async () => {
  const { findFreshDate } = await createStoredDays();
  expect(await findFreshDate('2027-03-01')).toBe('2027-03-01');
});

test('ignores a day after a late entry changes its lastEntryDate', async () => {
  const { addEntry, findFreshDate } = await createStoredDays();
  await addEntry('2027-03-03');
  expect(await findFreshDate('2027-03-04')).toBe('2027-03-02');
});

test('ignores a day after a late entry changes its lastEntryCount', async () => {
  const { addEntry, findFreshDate } = await createStoredDays();
  await addEntry('2027-03-01');
  expect(await findFreshDate('2027-03-04')).toBe('2027-03-01');
});

test('keeps a day fresh after an entry on its own date', async () => {
  const { addEntry, findFreshDate } = await createStoredDays();
  await addEntry('2027-03-04');
  expect(await findFreshDate('2027-03-04')).toBe('2027-03-04');
});

test('keeps a day fresh after an earlier entry is deleted', async () => {
  const { write, entry, findFreshDate } = await createStoredDays();
  await write((scope) => deleteEntries(scope, [entry.id]));
  expect(await findFreshDate('2027-03-04')).toBe('2027-03-04');
});

test('ignores a day on a paused date', async () => {
  const { write, findFreshDate } = await createStoredDays();
  await write((scope) => startPause(scope, '2027-03-04'));
  expect(await findFreshDate('2027-03-04')).toBe('2027-03-02');
});

test('finds the earliest day when every day is stale', async () => {
  const { read, addEntry, findFreshDate } = await createStoredDays();
  await addEntry('2027-02-28');
  await addEntry('2027-03-01');

  expect(await findFreshDate('2027-03-04')).toBeUndefined();
  expect(await read((scope) => findEarliestDay(scope, '2027-03-04'))).toEqual(
    buildScheduleDay({ date: '2027-03-01' }),
  );
});
