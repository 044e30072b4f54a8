import { loadLanguage } from './thunks';
import { createPlanDriver } from '../../../test/createPlanDriver';
import { createTestStore } from '../../../test/createTestStore';
import { createTestServices } from '../../../test/fakes/createTestServices';
import { startApp } from '../session/thunks';

const TIME = '2027-03-01T05:00';
const DEBOUNCE_TIMEOUT_MS = 2000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Saves Setup in English, then starts the app again on an Arabic phone. */
async function restartInArabic() {
  const services = createTestServices();
  await createTestStore(services).store.dispatch(loadLanguage());
  await createPlanDriver({ time: TIME, services });
  await jest.advanceTimersByTimeAsync(DEBOUNCE_TIMEOUT_MS);

  services.locale.languageCodes = ['ar'];
  const { store } = createTestStore(services);
  await store.dispatch(loadLanguage());
  await store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(DEBOUNCE_TIMEOUT_MS);
  return services;
}

test('scheduled reminders change to Arabic', async () => {
  const { notifier } = await restartInArabic();
  expect(notifier.scheduledNotifications[0]?.text).toBe('٤ صفحات للمراجعة: ٥٨٢–٥٨٥');
});

test('the widgets change to Arabic', async () => {
  const { widgets } = await restartInArabic();
  expect(widgets.getEntryAt(TIME).headline).toBe('٥٨٢ – النبأ');
});

test('the widgets change to right to left', async () => {
  const { widgets } = await restartInArabic();
  expect(widgets.timelines.at(-1)?.isRtl).toBe(true);
});
