import { describeSyncStatus } from './describeSyncStatus';
import { syncSlice, type SyncStatus } from '../../store/sync/slice';

function describeStatus(status: Partial<SyncStatus>, isOnline = true) {
  return describeSyncStatus(
    { ...syncSlice.getInitialState(), ...status },
    { isOnline, today: '2027-01-08' },
  );
}

test.each<[Partial<SyncStatus>, string]>([
  [{}, 'Up to date'],
  [{ pendingCount: 3 }, '3 changes waiting'],
  [{ pendingCount: 3, isSyncing: true }, 'Syncing…'],
  [{ failure: 'server' }, 'No changes waiting'],
])('labels %j as %j', (status, expected) => {
  expect(describeStatus(status).label).toBe(expected);
});

test.each([
  ['2027-01-08T00:05', 'Last synced today at 00:05'],
  ['2027-01-07T23:55', 'Last synced 7 Jan at 23:55'],
])('dates a sync at %s', (time, expected) => {
  expect(describeStatus({ lastSyncedAt: Date.parse(time) }).lastSyncedText).toBe(expected);
});

test('being offline hides an earlier failure', () => {
  expect(describeStatus({ failure: 'server' }, false).problem).toContain('offline');
});
