import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createGuestStore } from '../../test/createTestStore';
import {
  listEntryIds,
  listPages,
  readAllRows,
  removePage,
  revisePage,
} from '../../test/sync/actions';
import { addDevice, createConnectedServices, signIn, syncDevices } from '../../test/sync/devices';
import { type RealServer, startRealServer } from '../../test/sync/realServer';
import { addBackedUpRecording, AUDIO, runBackup } from '../../test/sync/recordings';
import { runSimulation, stepsArbitrary } from '../../test/sync/simulation';
import { getRecordingFile } from '../domain/recordings';
import { downloadRecording } from '../store/backup/thunks';

jest.setTimeout(240_000);

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stop());

async function createAccount() {
  const email = `${randomUUID()}@example.com`;
  const device = await createGuestStore({ services: createConnectedServices(server) });
  await signIn(device, server, email);
  return { device, email };
}

test('three devices with clocks a day apart converge on a faulty network, and lose no entry', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { device, email } = await createAccount();
    const devices = [device, await addDevice(server, email), await addDevice(server, email)];
    devices.forEach(({ services }, index) => services.clock.advanceDays(index));

    const expectedEntryIds = await runSimulation(devices, server, steps);
    await syncDevices(...devices, ...devices);

    const newDevice = await addDevice(server, email);
    expect(new Set(await listEntryIds(newDevice))).toEqual(expectedEntryIds);
    const serverRows = await readAllRows(newDevice);
    for (const rows of await Promise.all(devices.map(readAllRows)))
      expect(rows).toEqual(serverRows);
  });
  await fc.assert(property, { seed: 5, numRuns: 8, endOnFailure: true });
});

test('a server restored from an older backup gets back what a device has', async () => {
  const { device, email } = await createAccount();
  const restoreBackup = await server.takeBackup();
  const entryId = await revisePage(device);
  await removePage(device, 590);
  const recordingId = await addBackedUpRecording(device);

  await restoreBackup();
  await runBackup(device);

  const newDevice = await addDevice(server, email);
  await newDevice.store.dispatch(downloadRecording(recordingId));
  expect(await listEntryIds(newDevice)).toEqual([entryId]);
  expect(listPages(newDevice)).not.toContain(590);
  expect(await newDevice.services.fileStore.readText(getRecordingFile(recordingId))).toBe(AUDIO);
});
