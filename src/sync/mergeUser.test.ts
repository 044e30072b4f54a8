import { createGuestStore } from '../../test/createTestStore';
import { InMemoryServer } from '../../test/fakes/InMemoryServer';
import { selectTodayDay } from '../../test/selectTodayDay';
import {
  addPastEntries,
  listEntryIds,
  listPages,
  readAllRows,
  removePage,
  revisePage,
  selectState,
} from '../../test/sync/actions';
import {
  createConnectedServices,
  createSignedInStore,
  signIn,
  syncDevices,
  type TestServer,
} from '../../test/sync/devices';
import { addRecording, listAllRecordings } from '../../test/sync/recordings';
import { findGuestUser } from '../db/repositories/users';
import { selectMemorizedPages, selectPauses } from '../store/plan/selectors';
import { changeCycleDays, deleteEntry, lightenToday, pausePlan } from '../store/plan/thunks';
import { selectSettings } from '../store/settings/selectors';
import { changeSetting } from '../store/settings/thunks';

/** A guest who saved Setup `dayOffset` days after the account's first device did. */
function createGuest(server: TestServer, pages: number[], dayOffset = 0) {
  const services = createConnectedServices(server);
  services.clock.advanceDays(dayOffset);
  services.clock.advanceSeconds(1);
  return createGuestStore({ pages, services });
}

describe('an account with history, joined by a guest with one other page and one entry', () => {
  async function joinAccount() {
    const first = await createSignedInStore();
    await addPastEntries(first, 200);
    await first.store.dispatch(changeCycleDays(14));
    await syncDevices(first);
    const guest = await createGuest(first.server, [1]);
    await revisePage(guest, 1);
    await signIn(guest, first.server);
    await syncDevices(first);
    return [first, guest];
  }

  test('has 24 pages, 201 entries and its 14-day cycle on both devices', async () => {
    for (const device of await joinAccount()) {
      expect(listPages(device)).toHaveLength(24);
      expect(await listEntryIds(device)).toHaveLength(201);
      expect(selectState(device, selectSettings).cycleDays).toBe(14);
    }
  });

  test('is not changed by another sync', async () => {
    const devices = await joinAccount();
    const expectedRows = await Promise.all(devices.map(readAllRows));
    await syncDevices(...devices, ...devices);
    expect(await Promise.all(devices.map(readAllRows))).toEqual(expectedRows);
  });
});

test("a guest's removal of a page does not remove it from the account", async () => {
  const { server } = await createSignedInStore();
  const guest = await createGuest(server, [1, 590], 1);
  await removePage(guest, 590);
  await signIn(guest, server);
  expect(listPages(guest)).toContain(590);
});

test("a page that both have keeps the account's dates", async () => {
  const { server } = await createSignedInStore();
  const guest = await createGuest(server, [582], 5);
  await signIn(guest, server);
  expect(selectState(guest, selectMemorizedPages)[0]).toMatchObject({ addedAt: '2027-01-08' });
});

test("a guest's page wins against the account's later removal of it", async () => {
  const first = await createSignedInStore();
  await removePage(first, 590);
  await syncDevices(first);

  await signIn(await createGuest(first.server, [590], -5), first.server);
  await syncDevices(first);

  expect(listPages(first)).toContain(590);
});

test("the account's schedule replaces the guest's", async () => {
  const { server } = await createSignedInStore();
  const guest = await createGuest(server, [1]);
  await signIn(guest, server);
  expect(selectState(guest, selectTodayDay)?.assignedPages).toEqual([582, 583, 584, 585]);
});

test("a new account takes the guest's schedule", async () => {
  const { account } = await createSignedInStore();
  expect(account.listRows('scheduleDays')).toMatchObject([{ assignedPages: [582, 583, 584, 585] }]);
});

test("an entry that the guest deleted yesterday does not replan today's pages", async () => {
  const server = new InMemoryServer();
  const guest = await createGuestStore({ services: createConnectedServices(server) });
  await guest.store.dispatch(deleteEntry(await revisePage(guest)));
  guest.services.clock.advanceDays(1);
  await guest.store.dispatch(lightenToday());

  await signIn(guest, server);

  expect(selectState(guest, selectTodayDay)?.assignedPages).toEqual([582, 583, 584, 585]);
});

test.each([
  { dayOffset: -5, expected: [{ startDate: '2027-01-03', resumeDate: '2027-01-08' }] },
  { dayOffset: 0, expected: [] },
  { dayOffset: 1, expected: [{ startDate: '2027-01-09', resumeDate: null }] },
])(
  "a guest's pause from day $dayOffset covers no stored day of the account",
  async ({ dayOffset, expected }) => {
    const { server } = await createSignedInStore();
    const guest = await createGuest(server, [1], dayOffset);
    await guest.store.dispatch(pausePlan());
    await signIn(guest, server);
    expect(selectState(guest, selectPauses)).toEqual(expected);
  },
);

test.each([
  { dayOffset: 1, expected: 'Karachi' },
  { dayOffset: -1, expected: 'Egypt' },
])(
  'a setting that the guest changed at day $dayOffset gives $expected',
  async ({ dayOffset, expected }) => {
    const first = await createSignedInStore();
    await first.store.dispatch(changeSetting('calcMethod', 'Egypt'));
    await syncDevices(first);
    const guest = await createGuest(first.server, [1], dayOffset);
    await guest.store.dispatch(changeSetting('calcMethod', 'Karachi'));

    await signIn(guest, first.server);

    expect(selectState(guest, selectSettings).calcMethod).toBe(expected);
  },
);

test("a guest's recording is unchanged by the merge", async () => {
  const { server } = await createSignedInStore();
  const guest = await createGuest(server, [600]);
  await addRecording(guest);
  const expectedRecordings = await listAllRecordings(guest);
  await signIn(guest, server);
  expect(await listAllRecordings(guest)).toEqual(expectedRecordings);
});

test('the merge leaves no guest', async () => {
  const { database } = await createSignedInStore();
  expect(await database.read(findGuestUser)).toBeNull();
});
