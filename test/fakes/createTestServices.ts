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
    compass: new FakeCompass(),
    connectivity: new FakeConnectivity(),
    createId: (): string => randomUUID(),
    fetch: fetchMock,
    fileStore,
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    hideSplashScreen: jest.fn(),
    locale: new FakeLocale(),
    location: new FakeLocation(),
    notifier: new FakeNotifier(),
    openSqlConnection: () => (connection ??= openInMemorySqlConnection()),
    openSystemSettings: jest.fn(),
    player: new FakePlayer(),
    preferenceStorage: new InMemoryStorage(),
    recorder: new FakeRecorder(fileStore),
    secureStore: new InMemoryStorage(),
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    syncSocket: new FakeSyncSocket(),
    TimePicker: () => null,
    timer: new FakeTimer(),
    wakeLock: { acquire: jest.fn(() => jest.fn()) },
    widgets: new FakeWidgets(),
  } satisfies Services;
}
