import { loadSampleHistory } from './loadSampleHistory';
import { SAMPLE_PROFILES } from './sampleProfiles';
import { simulateHistory } from './simulateHistory';
import { findLatestFreshDay } from '../../src/db/repositories/scheduleDays';
import { selectMemorizedPages } from '../../src/store/plan/selectors';
import { readUserData } from '../../src/store/userData/thunks';
import { createGuestStore, createTestStore } from '../../test/createTestStore';

test("replaces the guest's pages", async () => {
  const { store } = await createGuestStore();
  await store.dispatch(loadSampleHistory('beginner'));
  expect(selectMemorizedPages(store.getState()).map(({ page }) => page)).toEqual([602, 603, 604]);
});

test('stores days that the app reads as fresh, through yesterday', async () => {
  const { store } = createTestStore();
  await store.dispatch(loadSampleHistory('threeMonths'));
  const day = await store.dispatch(
    readUserData((scope) => findLatestFreshDay(scope, '2027-01-08')),
  );
  expect(day?.date).toBe('2027-01-07');
});

test('ten years have about 77,000 entries', () => {
  const { entries } = simulateHistory(SAMPLE_PROFILES.tenYears, '2027-01-08', 'uuid');
  expect(Math.round(entries.length / 1000)).toBe(77);
});
