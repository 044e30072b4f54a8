import { WIDGET_DEBOUNCE_MS } from './listeners';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { LONDON } from '../../../test/fixtures/cities';
import { themes } from '../../theme/themes';
import { themeSelected } from '../appearance/slice';
import { appBackgrounded } from '../appEvents';
import { coordinatesEntered, locationCleared } from '../location/slice';
import { loadPlan, pausePlan } from '../plan/thunks';
import { userChanged } from '../session/slice';
import { changeSetting } from '../settings/thunks';

const NOW = '2027-01-15T13:00';

let driver: Awaited<ReturnType<typeof createPlanDriver>>;

async function waitForWidgets(delayMs = WIDGET_DEBOUNCE_MS) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return driver.services.widgets;
}

async function getEntryAt(time: string) {
  return (await waitForWidgets()).getEntryAt(time);
}

beforeEach(async () => {
  jest.useFakeTimers();
  driver = await createPlanDriver({ time: NOW });
  driver.dispatch(coordinatesEntered(LONDON));
  await waitForWidgets();
});

test('several changes in a row publish one timeline', async () => {
  expect((await waitForWidgets()).timelines).toHaveLength(1);
});

test('a finished page updates the count', async () => {
  await driver.revisePage(582);
  expect((await getEntryAt(NOW)).progress?.ratioText).toBe('1/4');
});

test('4/4 on the 15th becomes 0/8 on the 18th while the app stays closed', async () => {
  await driver.revisePages([582, 583, 584, 585]);
  expect((await getEntryAt(NOW)).progress?.ratioText).toBe('4/4');
  expect((await getEntryAt('2027-01-18T09:00')).progress?.ratioText).toBe('0/8');
});

test('leaving the app publishes a pending change at once', async () => {
  await driver.revisePage(582);
  driver.dispatch(appBackgrounded());
  expect((await waitForWidgets(0)).getEntryAt(NOW).progress?.ratioText).toBe('1/4');
});

test('a change in the background is published at once', async () => {
  driver.dispatch(appBackgrounded());
  await driver.revisePage(582);
  expect((await waitForWidgets(0)).getEntryAt(NOW).progress?.ratioText).toBe('1/4');
});

test('a pause shows on the following days, with the prayer times', async () => {
  await driver.dispatch(pausePlan());
  expect((await getEntryAt('2027-01-20T09:00')).inlineText).toBe('Paused · Dhuhr 12:12 · 119°');
});

test('an adjustment moves the prayer time', async () => {
  const prayerAdjustments = { fajr: 0, dhuhr: 60, asr: 0, maghrib: 0, isha: 0 };
  await driver.dispatch(changeSetting('prayerAdjustments', prayerAdjustments));
  expect((await getEntryAt(NOW)).prayer).toMatchObject({ name: 'Dhuhr', timeText: '13:11' });
});

test('a removed location removes the prayer', async () => {
  driver.dispatch(locationCleared());
  expect((await getEntryAt(NOW)).prayer).toBeNull();
});

test('the colours follow the theme', async () => {
  driver.dispatch(themeSelected('night'));
  const { timelines } = await waitForWidgets();
  expect(timelines.at(-1)?.colors.gradientStart).toBe(themes.night.primary);
});

test("the widgets keep nothing of a user's plan after sign-out", async () => {
  driver.dispatch(userChanged(null));
  await driver.dispatch(loadPlan());
  const { timelines } = await waitForWidgets();
  expect(timelines.at(-1)?.entries).toMatchObject([{ headline: 'Open Dawr', progress: null }]);
});
