import { formatReportSections, joinReportSections } from './formatWeeklyReport';
import { buildEntry } from '../../../../test/factories/buildEntry';
import { buildWeeklyReport } from '../../../domain/progress/weeklyReport';

const range = { firstDate: '2027-03-01', lastDate: '2027-03-07' };

test('the text has the pages, ratings, time and ayahs with mistakes', () => {
  const report = buildWeeklyReport({
    range,
    entries: [
      buildEntry({ page: 582 }),
      buildEntry({ page: 583, rating: 'okay' }),
      buildEntry({ page: 590, rating: 'weak', durationSec: 130 }),
      buildEntry({ page: 582, date: '2027-03-07', durationSec: 0 }),
    ],
    verseMistakes: [{ verseKey: '85:4', page: 590, mistakeCount: 2 }],
    pauses: [{ startDate: '2027-03-03', resumeDate: '2027-03-07' }],
  });

  expect(joinReportSections(formatReportSections(report)).split('\n')).toEqual([
    'Qur’an revision, 1 Mar – 7 Mar 2027',
    'Revised on 2 of 7 days',
    '3 pages · 4 revisions · 5 min',
    'Strong: 2 · Okay: 1 · Weak: 1',
    '',
    'Pages by day',
    'Mon 1 Mar: 582–583, 590 · 5 min',
    'Tue 2 Mar: No revision',
    'Wed 3 Mar: Paused',
    'Thu 4 Mar: Paused',
    'Fri 5 Mar: Paused',
    'Sat 6 Mar: Paused',
    'Sun 7 Mar: 582',
    '',
    'Pages last rated Weak',
    '590',
    '',
    'Ayahs with mistakes',
    'Al-Buruj 85:4 · Page 590 · 2 mistakes',
  ]);
});

test('a week without entries has no sections for weak pages and mistakes', () => {
  const report = buildWeeklyReport({ range, entries: [], verseMistakes: [], pauses: [] });

  expect(formatReportSections(report)).toMatchObject([
    { lines: ['Revised on 0 of 7 days'] },
    { title: 'Pages by day' },
  ]);
});
