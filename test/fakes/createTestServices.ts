import { randomUUID } from 'node:crypto';

import { FakeClock } from './FakeClock';
import { FakeCompass } from './FakeCompass';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeLocale } from './FakeLocale';
import { FakeLocation } from './FakeLocation';
import { FakeNotifier } from './FakeNotifier';
import { FakePlayer } from './FakePlayer';
import { FakeRecorder } from './FakeRecorder';
import { FakeSyncSocket } from './FakeSyncSocket';
import { FakeTimer } from './FakeTimer';
import { FakeWidgets } from './FakeWidgets';
import { InMemoryFileStore } from './InMemoryFileStore';
import { InMemoryStorage } from './InMemoryStorage';
import { openInMemorySqlConnection } from './openInMemorySqlConnection';
import type { Services } from '../../src/services/services';
import type { SqlConnection } from '../../src/services/sqlConnection';

export type TestServices = ReturnType<typeof createTestServices>;

/** The fakes of one device. Stores that share them share its database, as after a restart. */
export function createTestServices() {
  let connection: Promise<SqlConnection> | undefined;
  const rejectRequest: typeof fetch = () => Promise.reject(new TypeError('Network request failed'));
  const fetchMock = jest.fn(rejectRequest);
  const fileStore = new InMemoryFileStore(fetchMock);
  return {
    apiUrl: 'http://localhost',
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    createId: (): string => randomUUID(),
    fetch: fetchMock,
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    hideSplashScreen: jest.fn(),
    openSqlConnection: () => (connection ??= openInMemorySqlConnection()),
    openSystemSettings: jest.fn(),
    preferenceStorage: new InMemoryStorage(),
    TimePicker: () => null,
    notifier: new FakeNotifier(),
    fileStore,
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    recorder: new FakeRecorder(fileStore),
    player: new FakePlayer(),
    secureStore: new InMemoryStorage(),
    syncSocket: new FakeSyncSocket(),
    timer: new FakeTimer(),
    compass: new FakeCompass(),
    widgets: new FakeWidgets(),
    locale: new FakeLocale(),
    location: new FakeLocation(),
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
  } satisfies Services;
}
