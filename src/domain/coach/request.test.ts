import { buildCoachSummary, listSentMessages } from './request';
import { buildCoachThread } from '../../../test/factories/buildCoachThread';
import { buildEntry } from '../../../test/factories/buildEntry';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';

const buildSummary = (progress: Partial<Parameters<typeof buildCoachSummary>[0]>) =>
  buildCoachSummary({ memorizedPages: [], recentEntries: [], currentStreak: 0, ...progress }, '');

test('an entry is reduced to its page, rating and duration', () => {
  const entry = buildEntry({
    page: 590,
    rating: 'weak',
    durationSec: 240,
    recordingId: 'recording-1',
    mistakes: [{ verseKey: '85:1', wordIndex: 0 }],
  });

  expect(buildSummary({ recentEntries: [entry] }).recentEntries).toEqual([
    { page: 590, rating: 'weak', durationSec: 240 },
  ]);
});

test('beyond 10,000 entries, the oldest are left out', () => {
  const recentEntries = [buildEntry({ page: 1 }), ...Array(10_000).fill(buildEntry({ page: 2 }))];

  const summary = buildSummary({ recentEntries });

  expect(summary.recentEntries.map(({ page }) => page)).toEqual(Array(10_000).fill(2));
});

test('weak pages are ordered by their last revision, then by number', () => {
  const memorizedPages = [
    ...buildMemorizedPages([583, 584], { strength: 'weak', lastRevisedDate: '2027-03-05' }),
    ...buildMemorizedPages([585], { strength: 'okay', lastRevisedDate: '2027-03-01' }),
    ...buildMemorizedPages([590], { strength: 'weak', lastRevisedDate: '2027-03-02' }),
  ];

  expect(buildSummary({ memorizedPages }).weakPages).toEqual([590, 583, 584]);
});

test('only the last 20 messages are sent', () => {
  const messages = listSentMessages(buildCoachThread(25));

  expect(messages).toHaveLength(20);
  expect(messages[0]).toEqual({ role: 'assistant', text: 'Message 6' });
});
