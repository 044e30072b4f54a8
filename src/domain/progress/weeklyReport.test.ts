import { buildWeeklyReport } from './weeklyReport';
import { buildEntry } from '../../../test/factories/buildEntry';
import type { RevisionEntry } from '../entries';

function buildReport(entries: Partial<RevisionEntry>[], verseKeys: string[] = []) {
  return buildWeeklyReport({
    range: { firstDate: '2027-03-01', lastDate: '2027-03-07' },
    entries: entries.map(buildEntry),
    verseMistakes: verseKeys.map((verseKey) => ({ verseKey, page: 582, mistakeCount: 1 })),
    pauses: [],
  });
}

test('counts a repeated page as one page and two entries', () => {
  const report = buildReport([{ page: 590 }, { page: 590 }]);

  expect(report).toMatchObject({ pages: [590], entryCount: 2 });
});

test('totals only the durations from 5 s to 2 h', () => {
  const report = buildReport([0, 4, 5, 7200, 7201].map((durationSec) => ({ durationSec })));

  expect(report.durationSec).toBe(7205);
});

test('lists a page as weak by its last rating of the week', () => {
  const report = buildReport([
    { page: 582, rating: 'weak' },
    { page: 583, rating: 'strong' },
    { page: 582, rating: 'okay', date: '2027-03-04' },
    { page: 583, rating: 'weak', date: '2027-03-04' },
  ]);

  expect(report.weakPages).toEqual([583]);
});

test('orders the verses with mistakes as the Mushaf does', () => {
  const { verseMistakes } = buildReport([], ['100:1', '78:14', '78:2']);

  expect(verseMistakes.map(({ verseKey }) => verseKey)).toEqual(['78:2', '78:14', '100:1']);
});
