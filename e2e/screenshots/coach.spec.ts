import { buildCoachThread } from '../../test/factories/buildCoachThread';
import { signIn } from '../support/account';
import { getButton, getSwitch, openApp, openTab, updateDevSettings } from '../support/app';
import {
  COACH_URL,
  createCoachAccount,
  getComposer,
  getMessages,
  openCoach,
  sendQuestion,
  stubCoachReply,
} from '../support/coach';
import { localize } from '../support/localize';
import { finishPage } from '../support/reader';
import { captureScreen } from '../support/screenshot';
import { stubServerError } from '../support/serverErrors';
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
  await getSwitch(page, 'Coach').click();
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-off');
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Turn on the coach').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'coach-off-save-failed');
});

test('Coach with a thread that cannot be read', async ({ page }) => {
  await signIn(page, await createCoachAccount());
  await updateDevSettings(page, { isReadStalled: true });
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-loading');
  await updateDevSettings(page, { isReadStalled: false, isReadFailing: true });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'coach-read-failed');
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
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'coach-clear-failed');
});

test('Coach with long texts', async ({ page }) => {
  await openCoach(page);
  await stubCoachReply(page, LONG_REPLY);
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
    await stubServerError(page, '/coach', status, code);
    await getButton(page, 'How did my week go?').click();
    await getButton(page, 'Edit').waitFor();
    await captureScreen(page, `coach-${name}`);
  });
}
