import { selectIsSignedIn, selectRejectedAccount, selectUser } from './selectors';
import { signOut } from './signInThunks';
import { discardStoredSession, readStoredSession } from './storedSession';
import { continueAsGuest, startApp } from './thunks';
import { createTestStore } from '../../../test/createTestStore';
import { createTestServices } from '../../../test/fakes/createTestServices';
import {
  listPages,
  readAllRows,
  revisePage,
  savePages,
  selectState,
} from '../../../test/sync/actions';
import {
  createSignedInStore,
  EMAIL,
  restartApp,
  signIn,
  startSession,
  syncDevices,
} from '../../../test/sync/devices';
import { failNextRequest, ignoreFailure, runDuringNextRequest } from '../../../test/sync/faults';

const OTHER_EMAIL = 'yusuf@example.com';

test('a session survives a restart', async () => {
  const device = await restartApp(await createSignedInStore());
  expect(selectState(device, selectUser)?.email).toBe(EMAIL);
});

test('a token that has outlived the database is discarded', async () => {
  const { secureStore } = (await createSignedInStore()).services;
  const { store } = createTestStore({ ...createTestServices(), secureStore });
  await store.dispatch(startApp());
  expect(await readStoredSession(secureStore)).toBeNull();
});

test('a database that was copied without its token asks for a sign-in', async () => {
  const device = await createSignedInStore();
  await discardStoredSession(device.services.secureStore);
  expect(selectState(await restartApp(device), selectRejectedAccount)?.rejection).toBe('expired');
});

describe('a 401 with an unsynced entry', () => {
  async function expireSession() {
    const device = await createSignedInStore();
    const entryId = await revisePage(device);
    device.server.revokeTokens();
    await ignoreFailure(syncDevices(device));
    return { device, entryId };
  }

  test('returns to Welcome, also after a restart', async () => {
    const { device } = await expireSession();
    expect(selectState(device, selectUser)).toBeNull();
    expect(selectState(await restartApp(device), selectUser)).toBeNull();
  });

  test('hides the rows from a guest', async () => {
    const { device } = await expireSession();
    await device.store.dispatch(continueAsGuest());
    expect(await readAllRows(device)).toEqual([]);
  });

  test('hides the rows from another account', async () => {
    const { device } = await expireSession();
    await signIn(device, device.server, OTHER_EMAIL);
    expect(await readAllRows(device)).toEqual([]);
  });

  test('pushes each entry to its own account after another account was used', async () => {
    const { device, entryId } = await expireSession();
    await signIn(device, device.server, OTHER_EMAIL);
    await savePages(device, [1]);
    const otherEntryId = await revisePage(device, 1);
    await syncDevices(device);
    await device.store.dispatch(signOut());

    await signIn(device, device.server, EMAIL);

    const otherAccount = device.server.getAccount(OTHER_EMAIL);
    expect(device.account.listRows('revisionEntries')).toMatchObject([{ id: entryId }]);
    expect(otherAccount.listRows('revisionEntries')).toMatchObject([{ id: otherEntryId }]);
  });
});

test('a late 401 for an earlier session does not end the current one', async () => {
  const device = await createSignedInStore();
  device.server.revokeTokens();
  runDuringNextRequest(device, device.server, async () => {
    await device.store.dispatch(signOut());
    await startSession(device, device.server, OTHER_EMAIL);
  });
  await ignoreFailure(syncDevices(device));
  expect(selectState(device, selectIsSignedIn)).toBe(true);
});

test('a sign-out works without a network', async () => {
  const device = await createSignedInStore();
  failNextRequest(device);
  await device.store.dispatch(signOut());
  expect(listPages(await restartApp(device))).toEqual([]);
});

test('an entry that was unsynced at sign-out is pushed at the next sign-in', async () => {
  const device = await createSignedInStore();
  const entryId = await revisePage(device);
  await device.store.dispatch(signOut());
  await signIn(device, device.server);
  expect(device.account.listRows('revisionEntries')).toMatchObject([{ id: entryId }]);
});
