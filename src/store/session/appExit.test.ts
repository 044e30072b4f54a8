import { deleteAccount, eraseDeviceData } from './deletionThunks';
import { selectIsSignedIn, selectRejectedAccount } from './selectors';
import { createGuestStore } from '../../../test/createTestStore';
import {
  listEntryIds,
  listPages,
  readAllRows,
  revisePage,
  selectState,
} from '../../../test/sync/actions';
import { listExitOutcomes } from '../../../test/sync/appExit';
import {
  createConnectedServices,
  createSignedInStore,
  startSession,
  syncDevices,
} from '../../../test/sync/devices';
import { ignoreFailure } from '../../../test/sync/faults';
import { addRecording, hasLocalFile } from '../../../test/sync/recordings';
import { memorizedPages } from '../../db/schema';

test('an exit during a save stores both the entry and its day, or neither', async () => {
  const addedRowCounts = await listExitOutcomes({
    async createDevice() {
      const device = await createGuestStore();
      device.services.clock.advanceDays(1);
      return { ...device, initialRowCount: (await readAllRows(device)).length };
    },
    runAction: (device) => revisePage(device),
    readOutcome: async (device) => (await readAllRows(device)).length - device.initialRowCount,
  });

  expect(addedRowCounts).toEqual([0, 2]);
});

test('an exit during a sign-in leaves the whole guest, or a merge that finishes', async () => {
  const outcomes = await listExitOutcomes({
    async createDevice() {
      const { server, account } = await createSignedInStore();
      const guest = await createGuestStore({
        pages: [1],
        services: createConnectedServices(server),
      });
      await revisePage(guest, 1);
      return { ...guest, server, account };
    },
    async runAction(device) {
      await startSession(device, device.server);
      await syncDevices(device);
    },
    async readOutcome(device) {
      if (selectState(device, selectIsSignedIn)) await syncDevices(device, device);
      return {
        pageCount: listPages(device).length,
        entryCount: (await listEntryIds(device)).length,
        serverEntryCount: device.account.listRows('revisionEntries').length,
      };
    },
  });

  expect(outcomes).toEqual([
    { pageCount: 1, entryCount: 1, serverEntryCount: 0 },
    { pageCount: 24, entryCount: 1, serverEntryCount: 1 },
  ]);
});

test('an exit during an account deletion leaves everything, or an erasure that finishes', async () => {
  const outcomes = await listExitOutcomes({
    async createDevice() {
      const device = await createSignedInStore();
      return { ...device, recordingId: await addRecording(device) };
    },
    runAction: ({ store }) => store.dispatch(deleteAccount()),
    async readOutcome(device) {
      await ignoreFailure(syncDevices(device));
      const isErasureOffered =
        selectState(device, selectRejectedAccount)?.rejection === 'accountDeleted';
      if (isErasureOffered) await device.store.dispatch(eraseDeviceData(device.account.id));
      return {
        isErasureOffered,
        pageCount: (await device.database.read((db) => db.select().from(memorizedPages))).length,
        hasFile: await hasLocalFile(device, device.recordingId),
      };
    },
  });

  expect(outcomes).toEqual([
    { isErasureOffered: false, pageCount: 23, hasFile: true },
    { isErasureOffered: true, pageCount: 0, hasFile: false },
    { isErasureOffered: false, pageCount: 0, hasFile: false },
  ]);
});
