import { selectAreRemindersBlocked } from './selectors';
import { changeReminderTime } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { createTestStore } from '../../../test/createTestStore';
import { createTestServices } from '../../../test/fakes/createTestServices';
import { replaceMemorizedPages } from '../../db/repositories/memorizedPages';
import { getPagePortion } from '../../mushaf/pageIndex';
import { appBackgrounded, appForegrounded } from '../appEvents';
import { loadPlan, pausePlan } from '../plan/thunks';
import { userChanged } from '../session/slice';
import { continueAsGuest } from '../session/thunks';
import { writeUserData } from '../userData/thunks';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Saves Setup on 1 March at 05:00, before that day's reminder at 06:30. */
async function createDriver({ isPermissionGranted = true } = {}) {
  const services = createTestServices();
  const { notifier } = services;
  notifier.isPermissionGranted = isPermissionGranted;

  async function getNotifications(delayMs = 1000) {
    await jest.advanceTimersByTimeAsync(delayMs);
    return notifier.scheduledNotifications.map(({ time, text }) => ({
      utcTime: new Date(time).toISOString().slice(0, 16),
      text,
    }));
  }
  const driver = await createPlanDriver({ time: '2027-03-01T05:00', services });
  await getNotifications();
  return { ...driver, notifier, getNotifications };
}

describe('reminders', () => {
  test('cover today and the next 30 days', async () => {
    const notifications = await (await createDriver()).getNotifications();
    expect(notifications).toHaveLength(31);
    expect(notifications.at(-1)?.utcTime).toBe('2027-03-31T06:30');
  });

  test("name each day's remaining pages", async () => {
    const { revisePages, getNotifications } = await createDriver();
    await revisePages([582, 584, 585]);
    expect((await getNotifications()).slice(0, 2)).toEqual([
      { utcTime: '2027-03-01T06:30', text: '1 page to revise: 583' },
      { utcTime: '2027-03-02T06:30', text: '5 pages to revise: 583, 586–589' },
    ]);
  });

  test('skip a finished day, even if the app is left at once', async () => {
    const { dispatch, revisePages, getNotifications } = await createDriver();
    await revisePages([582, 583, 584, 585]);
    dispatch(appBackgrounded());
    expect((await getNotifications(0))[0]?.utcTime).toBe('2027-03-02T06:30');
  });

  test('skip a day that is finished after the app was left', async () => {
    const { dispatch, revisePages, getNotifications } = await createDriver();
    dispatch(appBackgrounded());
    await revisePages([582, 583, 584, 585]);
    expect(await getNotifications(0)).toHaveLength(30);
  });

  test('skip a time that has passed', async () => {
    const { dispatch, getNotifications } = await createDriver();
    await dispatch(changeReminderTime('04:59'));
    expect((await getNotifications())[0]?.utcTime).toBe('2027-03-02T04:59');
  });

  test('keep their local time across a clock change', async () => {
    setTimeZone('Europe/London');
    const { dispatch, getNotifications } = await createDriver();
    await dispatch(changeReminderTime('09:00'));
    expect((await getNotifications()).slice(26, 28)).toMatchObject([
      { utcTime: '2027-03-27T09:00' },
      { utcTime: '2027-03-28T08:00' },
    ]);
  });

  test.each([
    ['they are turned off', changeReminderTime(null)],
    ['the plan is paused', pausePlan()],
  ])('are cancelled when %s', async (_name, thunk) => {
    const { dispatch, getNotifications } = await createDriver();
    await dispatch(thunk);
    expect(await getNotifications()).toEqual([]);
  });

  test('are cancelled when no user is active', async () => {
    const { dispatch, getNotifications } = await createDriver();
    dispatch(userChanged(null));
    await dispatch(loadPlan());
    expect(await getNotifications()).toEqual([]);
  });

  test('are not duplicated by a change during a slow renewal', async () => {
    const { notifier, revisePage, getNotifications } = await createDriver();
    const schedule = notifier.schedule.bind(notifier);
    notifier.schedule = async (time, text) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      await schedule(time, text);
    };
    await revisePage(582);
    await jest.advanceTimersByTimeAsync(1000);
    await revisePage(583);
    expect(await getNotifications(10_000)).toHaveLength(31);
  });
});

describe('the permission', () => {
  test('is requested once, when Setup is saved', async () => {
    const { notifier, revisePage } = await createDriver({ isPermissionGranted: false });
    await revisePage(582);
    expect(notifier.permissionRequestCount).toBe(1);
  });

  test('is requested when pages arrive without Setup', async () => {
    const { store, services } = createTestStore();
    await store.dispatch(continueAsGuest());
    const dates = { addedAt: '2027-01-01', queueStartDate: '2027-01-01' };
    await store.dispatch(
      writeUserData((scope) => replaceMemorizedPages(scope, [getPagePortion(1)], dates)),
    );
    expect(services.notifier.permissionRequestCount).toBe(0);

    await store.dispatch(loadPlan());
    expect(services.notifier.permissionRequestCount).toBe(1);
  });

  test('is requested again when a time is set', async () => {
    const { dispatch, notifier } = await createDriver({ isPermissionGranted: false });
    await dispatch(changeReminderTime('09:00'));
    expect(notifier.permissionRequestCount).toBe(2);
  });

  test('is read again on return to the app', async () => {
    const { dispatch, select, notifier, getNotifications } = await createDriver({
      isPermissionGranted: false,
    });
    expect(select(selectAreRemindersBlocked)).toBe(true);

    notifier.isPermissionGranted = true;
    dispatch(appForegrounded());
    expect(await getNotifications()).toHaveLength(31);
    expect(select(selectAreRemindersBlocked)).toBe(false);
  });
});
