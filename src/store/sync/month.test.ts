// A hafiz uses two devices for a month. A guest repeats each action on one device, without a server.
import { createGuestStore, createTestStore, type TestDevice } from '../../../test/createTestStore';
import { InMemoryServer } from '../../../test/fakes/InMemoryServer';
import { listAllEntries, removePage, selectState } from '../../../test/sync/actions';
import { createConnectedServices, startSession } from '../../../test/sync/devices';
import { exportText, importText } from '../../../test/sync/exportFiles';
import { setOnline } from '../../../test/sync/faults';
import { runAllJobs } from '../../../test/sync/jobs';
import { createRange } from '../../domain/createRange';
import { addDays, listDates } from '../../domain/dates';
import { appForegrounded } from '../appEvents';
import {
  selectMemorizedPages,
  selectRemainingPages,
  selectStreak,
  selectTodayDate,
} from '../plan/selectors';
import {
  changeCycleDays,
  deleteEntry,
  lightenToday,
  loadDayDetails,
  logRevisions,
  pausePlan,
  rerateEntry,
  resumePlan,
} from '../plan/thunks';
import { signOut } from '../session/signInThunks';
import { continueAsGuest } from '../session/thunks';

type Action = (device: TestDevice) => Promise<unknown>;

const DAY_SEC = 24 * 60 * 60;

const server = new InMemoryServer();
const tablet = createTestStore(createConnectedServices(server));
const newPhone = createTestStore();
let phone: TestDevice;
let reference: TestDevice;

function revisePages(pageCount = Infinity): Action {
  return (device) => {
    const ratings = selectState(device, selectRemainingPages)
      .slice(0, pageCount)
      .map((page) => ({ page, rating: page % 50 === 0 ? 'weak' : 'strong' }) as const);
    return device.store.dispatch(logRevisions(selectState(device, selectTodayDate), ratings));
  };
}

const getLastEntryId = async (device: TestDevice) => (await listAllEntries(device)).at(-1)!.id;

const deleteLastEntry: Action = async (device) =>
  device.store.dispatch(deleteEntry(await getLastEntryId(device)));

const rerateLastEntry: Action = async (device) =>
  device.store.dispatch(rerateEntry(await getLastEntryId(device), 'weak'));

function advanceClocks(seconds: number) {
  for (const { services } of [phone, tablet, newPhone, reference]) {
    services.clock.advanceSeconds(seconds);
  }
}

async function openApp(device: TestDevice) {
  device.store.dispatch(appForegrounded());
  await runAllJobs(device);
}

async function runActions(device: TestDevice, ...actions: Action[]) {
  await Promise.all([device, reference].map(openApp));
  for (const action of actions) {
    await Promise.all([device, reference].map(action));
    advanceClocks(60);
  }
  await runAllJobs(device);
}

async function runDays(dayCount: number, device: TestDevice, ...actions: Action[]) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await runActions(device, ...actions);
    advanceClocks(DAY_SEC);
  }
}

async function readProgress(device: TestDevice) {
  await openApp(device);
  const today = selectState(device, selectTodayDate);
  const days = [];
  for (const date of listDates({ firstDate: addDays(today, -30), lastDate: today })) {
    const { status, day, entries } = await device.store.dispatch(loadDayDetails(date));
    days.push({ status, day, ratings: entries.map(({ page, rating }) => [page, rating]) });
  }
  const pages = selectState(device, selectMemorizedPages);
  return { days, pages, streak: selectState(device, selectStreak) };
}

beforeAll(async () => {
  const setup = { pages: createRange(1, 604), cycleDays: 30 };
  reference = await createGuestStore(setup);
  phone = await createGuestStore({ ...setup, services: createConnectedServices(server) });

  // As a guest, and then on two signed-in devices.
  await runDays(3, phone, revisePages(), deleteLastEntry);
  await runDays(1, phone, ({ store }) => store.dispatch(lightenToday()), revisePages(10));
  await startSession(phone, server);
  await startSession(tablet, server);
  await runActions(phone, revisePages(10));
  await runDays(2, tablet, revisePages());

  // Two missed days, then edits on both devices while one is offline.
  advanceClocks(2 * DAY_SEC);
  await openApp(phone);
  setOnline(tablet, false);
  await runActions(phone, revisePages(), rerateLastEntry);
  await runDays(1, tablet, (device) => removePage(device, 500));
  setOnline(tablet, true);
  await runDays(1, tablet, ({ store }) => store.dispatch(changeCycleDays(21)), revisePages());

  // A week abroad without a network, with a sign-out before the first sync.
  await openApp(phone);
  setOnline(phone, false);
  setTimeZone('Pacific/Auckland');
  await runDays(7, phone, revisePages());
  setTimeZone('UTC');
  await phone.store.dispatch(signOut());
  setOnline(phone, true);
  await startSession(phone, server);

  // A pause that one device starts and the other ends.
  await runDays(4, phone, revisePages());
  await runActions(phone, ({ store }) => store.dispatch(pausePlan()));
  advanceClocks(3 * DAY_SEC);
  await runActions(tablet, ({ store }) => store.dispatch(resumePlan()));
  await runDays(6, tablet, revisePages());

  await newPhone.store.dispatch(continueAsGuest());
  await importText(newPhone, await exportText(tablet));
}, 240_000);

test('the streak is the 16 unpaused days since the last missed one', async () => {
  expect((await readProgress(reference)).streak).toEqual({ current: 16, longest: 16 });
});

test.each([
  ['the phone', () => phone],
  ['the tablet', () => tablet],
  ["a phone that imported the tablet's export", () => newPhone],
])('%s has the days, strengths and streak of a single device', async (_name, getDevice) => {
  expect(await readProgress(getDevice())).toEqual(await readProgress(reference));
});
