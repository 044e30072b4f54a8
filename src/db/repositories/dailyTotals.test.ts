import { getAverageDurationSec, listEntryDateRuns } from './dailyTotals';
import { deleteEntries, saveEntries } from './revisionEntries';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { buildEntry } from '../../../test/factories/buildEntry';

describe('listEntryDateRuns', () => {
  const dates = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-03', '2027-03-04'];
  const entries = dates.map((date) => buildEntry({ id: date, date }));

  test('groups the consecutive dates before endDate', async () => {
    const { read, write } = await createTestDatabase();
    await write((scope) => saveEntries(scope, entries));
    expect(await read((scope) => listEntryDateRuns(scope, '2027-03-04'))).toEqual([
      { firstDate: '2027-02-27', lastDate: '2027-03-01' },
      { firstDate: '2027-03-03', lastDate: '2027-03-03' },
    ]);
  });

  test('splits a run at a date whose entries are deleted', async () => {
    const { read, write } = await createTestDatabase();
    await write((scope) => saveEntries(scope, entries));
    await write((scope) => deleteEntries(scope, ['2027-02-28']));
    expect(await read((scope) => listEntryDateRuns(scope, '2027-03-02'))).toEqual([
      { firstDate: '2027-02-27', lastDate: '2027-02-27' },
      { firstDate: '2027-03-01', lastDate: '2027-03-01' },
    ]);
  });
});

describe('getAverageDurationSec', () => {
  test.each([
    { durations: [4, 5, 7200, 7201], expected: 3602.5 },
    { durations: [0], expected: null },
    { durations: [], expected: null },
  ])('is $expected for the durations $durations', async ({ durations, expected }) => {
    const { read, write } = await createTestDatabase();
    const entries = durations.map((durationSec) => buildEntry({ durationSec }));
    await write((scope) => saveEntries(scope, entries));
    expect(await read(getAverageDurationSec)).toBe(expected);
  });
});
