// Each release adds a directory under fixtures. Later releases must open it unchanged.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestStore, type TestDevice } from './createTestStore';
import { InMemoryServer } from './fakes/InMemoryServer';
import { openInMemorySqlConnection } from './fakes/openInMemorySqlConnection';
import { selectTodayDay } from './selectTodayDay';
import { selectState } from './sync/actions';
import { createConnectedServices } from './sync/devices';
import { listAllRecordings } from './sync/recordings';
import { getSyncState } from '../src/db/repositories/syncStates';
import { importData } from '../src/store/dataTransfer/thunks';
import { selectStreak } from '../src/store/plan/selectors';
import { writeStoredSession } from '../src/store/session/storedSession';
import { continueAsGuest, startApp } from '../src/store/session/thunks';
import { readUserData } from '../src/store/userData/thunks';
import { countDirtyRows } from '../src/sync/dirtyRows';
import { buildExportFile } from '../src/sync/exportFile/buildExportFile';

describe.each(['version-0.1.0'])('%s', (directory) => {
  const readFixture = (name: string) =>
    readFileSync(path.join(__dirname, 'fixtures', directory, name));
  const exportText = readFixture('export.json').toString();
  const expected = JSON.parse(readFixture('expected.json').toString());

  async function openDatabase() {
    const connection = await openInMemorySqlConnection(readFixture('dawr.sqlite3'));
    const services = {
      ...createConnectedServices(new InMemoryServer()),
      openSqlConnection: async () => connection,
    };
    await writeStoredSession(services.secureStore, {
      userId: expected.userId,
      token: 'token',
      revocationToken: '',
    });
    const device = createTestStore(services);
    await device.store.dispatch(startApp());
    return device;
  }

  async function importExportFile() {
    const device = createTestStore();
    device.services.fileStore.pickedFile = {
      sizeBytes: exportText.length,
      readText: async () => exportText,
    };
    await device.store.dispatch(continueAsGuest());
    await device.store.dispatch(importData());
    return device;
  }

  describe.each<[string, () => Promise<TestDevice>]>([
    ['the database', openDatabase],
    ['the export file', importExportFile],
  ])('%s', (_name, openFixture) => {
    test('has every row', async () => {
      const { store } = await openFixture();
      const json = await store.dispatch(readUserData((scope) => buildExportFile(scope, 0)));
      expect(JSON.parse(json).tables).toMatchObject(JSON.parse(exportText).tables);
    });

    test('gives the same day and streak', async () => {
      const device = await openFixture();
      expect(selectState(device, selectTodayDay)?.assignedPages).toEqual(expected.assignedPages);
      expect(selectState(device, selectStreak)).toEqual(expected.streak);
    });
  });

  test('the database has its recordings', async () => {
    expect(await listAllRecordings(await openDatabase())).toMatchObject(expected.recordings);
  });

  test('the database has its sync position and unsynced rows', async () => {
    const { store } = await openDatabase();
    expect(await store.dispatch(readUserData(getSyncState))).toEqual(expected.syncState);
    expect(await store.dispatch(readUserData(countDirtyRows))).toBe(expected.dirtyRowCount);
  });
});
