import { selectMemorizedSelection } from './selectors';
import {
  loadCalendarMonth,
  loadFrequentMistakes,
  loadInsights,
  loadPageHistory,
  loadWeeklyReport,
  savePageChanges,
} from './thunks';
import { createGuestStore } from '../../../test/createTestStore';
import { buildEntry } from '../../../test/factories/buildEntry';
import { saveEntries } from '../../db/repositories/revisionEntries';
import { addDays } from '../../domain/dates';
import type { RevisionEntry } from '../../domain/entries';
import { getPagePortion } from '../../mushaf/pageIndex';
import { commitPlanChange } from '../plan/commit';
import { deleteEntry, saveMemorizedPages } from '../plan/thunks';

const TODAY = '2027-01-08';

async function createStoreWithEntries(entries: Partial<RevisionEntry>[]) {
  const { store } = await createGuestStore();
  const rows = entries.map((overrides) => buildEntry({ date: TODAY, ...overrides }));
  await store.dispatch(commitPlanChange((scope) => saveEntries(scope, rows)));
  return store;
}

async function getInsights(entries: Partial<RevisionEntry>[]) {
  const store = await createStoreWithEntries(entries);
  return store.dispatch(loadInsights());
}

const buildMistakes = (...verseKeys: string[]) =>
  verseKeys.map((verseKey, wordIndex) => ({ verseKey, wordIndex }));

describe('loadCalendarMonth', () => {
  const january = { firstDate: '2027-01-01', lastDate: '2027-01-31' };

  test('counts a page that was revised twice in a day once', async () => {
    const store = await createStoreWithEntries([{ page: 582 }, { page: 582 }, { page: 583 }]);

    const { days } = await store.dispatch(loadCalendarMonth(january));

    expect(days.find((day) => day.isToday)).toMatchObject({ pageCount: 2 });
  });

  test('starts at an entry that is older than every memorized page', async () => {
    const store = await createStoreWithEntries([{ page: 1, date: '2026-11-03' }]);

    const { bounds } = await store.dispatch(loadCalendarMonth(january));

    expect(bounds).toEqual({ firstDate: '2026-11-03', lastDate: TODAY });
  });
});

describe('loadInsights', () => {
  test('returns null if the only entry is deleted', async () => {
    const store = await createStoreWithEntries([{ id: 'deleted' }]);
    await store.dispatch(deleteEntry('deleted'));

    expect(await store.dispatch(loadInsights())).toBeNull();
  });

  test('charts the 30 days that end today', async () => {
    const insights = await getInsights([{ date: '2026-12-09' }, { date: '2026-12-10' }, {}]);

    const pageCounts = insights!.dailyPageCounts.map(({ pageCount }) => pageCount);
    expect(pageCounts).toEqual([1, ...Array(28).fill(0), 1]);
  });

  test('averages the entries of 5 s to 2 h inclusive', async () => {
    const insights = await getInsights(
      [0, 4, 5, 7200, 7201].map((durationSec) => ({ durationSec })),
    );

    expect(insights!.averageDurationSec).toBe(3602.5);
  });

  test('has no average if no entry is timed', async () => {
    const insights = await getInsights([{ durationSec: 0 }]);

    expect(insights!.averageDurationSec).toBeNull();
  });

  test('ignores an entry that is dated after today', async () => {
    const insights = await getInsights([
      { durationSec: 60 },
      { date: '2027-01-09', durationSec: 600 },
    ]);

    expect(insights!.averageDurationSec).toBe(60);
  });
});

describe('loadFrequentMistakes', () => {
  async function getMistakes(entries: Partial<RevisionEntry>[]) {
    const store = await createStoreWithEntries(entries);
    return store.dispatch(loadFrequentMistakes());
  }

  test('ranks verses by their marks across entries, then by the latest mark', async () => {
    const verseMistakes = await getMistakes([
      { date: '2027-01-05', mistakes: buildMistakes('78:2', '78:14', '78:14') },
      { date: '2027-01-06', mistakes: buildMistakes('78:9', '78:14') },
    ]);

    expect(verseMistakes).toEqual([
      { verseKey: '78:14', page: 582, mistakeCount: 3 },
      { verseKey: '78:9', page: 582, mistakeCount: 1 },
      { verseKey: '78:2', page: 582, mistakeCount: 1 },
    ]);
  });

  test('ignores a mark in a surah that does not exist', async () => {
    const verseMistakes = await getMistakes([{ mistakes: buildMistakes('114:1', '115:1') }]);

    expect(verseMistakes).toMatchObject([{ verseKey: '114:1' }]);
  });

  test('counts the marks of the last 90 days only', async () => {
    const verseMistakes = await getMistakes([
      { date: addDays(TODAY, -90), mistakes: buildMistakes('78:1') },
      { date: addDays(TODAY, -89), mistakes: buildMistakes('78:2') },
    ]);

    expect(verseMistakes).toMatchObject([{ verseKey: '78:2' }]);
  });
});

describe('loadWeeklyReport', () => {
  test('covers the seven days that end today', async () => {
    const store = await createStoreWithEntries([
      { page: 582, date: '2027-01-01' },
      { page: 583, date: '2027-01-02' },
      { page: 584 },
    ]);

    expect((await store.dispatch(loadWeeklyReport())).pages).toEqual([583, 584]);
  });

  test('omits the marks of a deleted entry', async () => {
    const store = await createStoreWithEntries([
      { id: 'deleted', mistakes: buildMistakes('78:1') },
    ]);
    await store.dispatch(deleteEntry('deleted'));

    expect((await store.dispatch(loadWeeklyReport())).verseMistakes).toEqual([]);
  });
});

test.each([
  [1, [TODAY], true],
  [2, [TODAY, '2027-01-01'], false],
])(
  'loadPageHistory returns the newest entries up to a limit of %i',
  async (limit, dates, hasMore) => {
    const store = await createStoreWithEntries([{ date: '2027-01-01' }, {}, { page: 583 }]);

    const history = await store.dispatch(loadPageHistory(582, limit));

    expect(history).toMatchObject({ entries: dates.map((date) => ({ date })), hasMore });
  },
);

test('savePageChanges keeps a page that was added elsewhere during the edit', async () => {
  const { store } = await createGuestStore({ pages: [603, 604] });
  const changes = { added: [getPagePortion(602)], removed: [getPagePortion(604)], modified: [] };
  await store.dispatch(saveMemorizedPages([1, 603, 604].map(getPagePortion)));

  await store.dispatch(savePageChanges(changes));

  expect([...selectMemorizedSelection(store.getState()).keys()]).toEqual([1, 602, 603]);
});
