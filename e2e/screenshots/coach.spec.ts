import { buildCoachThread } from '../../test/factories/buildCoachThread';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import {
  COACH_URL,
  getComposer,
  getMessages,
  mockCoachResponse,
  openCoach,
  sendQuestion,
} from '../support/coach';
import { localize } from '../support/localize';
import { finishPage } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { expect, test } from '../support/test';
import { openExtraPage } from '../support/today';

const LONG_REPLY = `ما شاء الله, a steady week: 26 revisions, 19 of them strong, and a 7-day streak.

Pages 590, 583 and 601 are weak. Page 590 took almost twice as long as your average, so begin there.

1. Listen to it once.
2. Recite it with the text hidden.
3. Mark each word that you miss.

Then go on with pages 594–595, which are next in your round.`;

const REFUSALS = {
  'rate-limited': { status: 429, code: 'too_many_requests' },
  'not-set-up': { status: 503, code: 'coach_not_configured' },
  'too-long': { status: 422, code: 'coach_message_too_long' },
};

test.beforeEach(({ page }) => openApp(page));

test('Coach for a guest', async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-guest');
});

test('Coach switched off', async ({ page }) => {
  await openCoach(page);
  await openTab(page, 'Settings');
  const coachSwitch = page.getByRole('switch', { name: localize('Coach') });
  await coachSwitch.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'coach-setting');
  await coachSwitch.click();
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-off');
});

test('Coach with an empty thread', async ({ page }) => {
  await openCoach(page);
  await captureScreen(page, 'coach-empty');
  await updateDevSettings(page, { isOffline: true });
  await captureScreen(page, 'coach-offline');
  await getButton(page, /^Sees your progress/).click();
  await captureScreen(page, 'coach-shared-data');
});

test('Coach with answers', async ({ page }) => {
  await openCoach(page);
  await openTab(page, 'Today');
  await openExtraPage(page, 590);
  await finishPage(page, 'Weak');
  await openTab(page, 'Coach');
  await getButton(page, 'What should I revise first?').click();
  await expect(getButton(page, 'Undo')).toBeHidden();
  await captureScreen(page, 'coach-answered');
  await sendQuestion(page, 'كيف كان أسبوعي؟');
  await expect(getMessages(page, 'assistant')).toHaveCount(2);
  await getComposer(page).fill('وكيف أثبّت الصفحة الضعيفة حتى لا أنساها مرة أخرى؟');
  await captureScreen(page, 'coach-arabic');
  await getButton(page, 'Clear chat').click();
  await captureScreen(page, 'coach-clear');
});

test('Coach with long texts', async ({ page }) => {
  await openCoach(page);
  await mockCoachResponse(page, 200, { text: LONG_REPLY });
  await getButton(page, 'How did my week go?').click();
  await getMessages(page, 'assistant').waitFor();
  await captureScreen(page, 'coach-long-reply');
  await getComposer(page).fill('I keep mixing up the endings of these ayahs. '.repeat(45));
  await captureScreen(page, 'coach-long-draft');
});

test('Coach without an answer', async ({ page }) => {
  const [question, reply] = buildCoachThread(2);
  await openCoach(page, [
    { ...question!, text: 'Can I take a break?' },
    { ...reply!, text: 'Yes. Pause the plan from the menu on Today, and your streak is kept.' },
  ]);
  let abortRequest = async () => {};
  await page.route(COACH_URL, (route) => void (abortRequest = () => route.abort()));
  await getButton(page, 'How did my week go?').click();
  await page.getByText(localize('The coach is thinking')).waitFor();
  await captureScreen(page, 'coach-waiting');
  await abortRequest();
  await getButton(page, 'Edit').waitFor();
  await captureScreen(page, 'coach-error');
  await page.reload();
  await openTab(page, 'Coach');
  await getButton(page, 'Edit').waitFor();
  await captureScreen(page, 'coach-unanswered');
  await page.unroute(COACH_URL);
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Try again').click();
  await page.getByText(localize('That could not be saved')).waitFor();
  await captureScreen(page, 'coach-save-failed');
});

for (const [name, { status, code }] of Object.entries(REFUSALS)) {
  test(`Coach ${name}`, async ({ page }) => {
    await openCoach(page);
    await mockCoachResponse(page, status, { code, message: code });
    await getButton(page, 'How did my week go?').click();
    await getButton(page, 'Edit').waitFor();
    await captureScreen(page, `coach-${name}`);
  });
}
