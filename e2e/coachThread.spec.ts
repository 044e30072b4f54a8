import { getButton, openApp, openTab, updateDevSettings, waitForSheetToClose } from './support/app';
import {
  COACH_URL,
  getComposer,
  getMessages,
  openCoach,
  sendQuestion,
  stubCoachReply,
} from './support/coach';
import { expectReaderPage } from './support/reader';
import { expect, test } from './support/test';
import { buildCoachThread } from '../test/factories/buildCoachThread';

test.beforeEach(({ page }) => openApp(page));

test('only the memorized page of a reply opens the reader', async ({ page }) => {
  await openCoach(page);
  await stubCoachReply(page, 'Compare page 590 with page 12.');
  await sendQuestion(page, 'What next?');
  await expect(getButton(page, /^Open page/)).toHaveCount(1);

  await getButton(page, 'Open page 590').click();

  await expectReaderPage(page, 590);
});

test('markup in a reply stays text', async ({ page }) => {
  const text = '<b>Bold</b> {{page}} [link](https://example.com)';
  await openCoach(page);
  await stubCoachReply(page, text);

  await sendQuestion(page, 'Hello');

  await expect(getMessages(page, 'assistant')).toHaveText(text);
});

test('each message has the direction of its own script', async ({ page }) => {
  await openCoach(page, buildCoachThread(2));

  await sendQuestion(page, 'ماذا أراجع أولًا؟');

  await expect(page.getByText('ليست لديك صفحات ضعيفة')).toHaveCSS('direction', 'rtl');
  await expect(page.getByText('Message 2')).toHaveCSS('direction', 'ltr');
});

test('a reply that is taller than the screen is shown from its start', async ({ page }) => {
  await openCoach(page);
  await stubCoachReply(page, 'Recite slowly. '.repeat(500));

  await sendQuestion(page, 'Tell me everything');

  const getReplyTop = async () => (await getMessages(page, 'assistant').boundingBox())?.y;
  const privacyLine = (await getButton(page, /^Sees your progress/).boundingBox())!;
  await expect.poll(getReplyTop).toBeGreaterThan(privacyLine.y + privacyLine.height);
});

test('a long thread loads its oldest message on scroll', async ({ page }) => {
  await openCoach(page, buildCoachThread(200));
  await page.getByText('Message 200').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('a long thread opens with only its newest messages rendered', async ({ page }) => {
  await openCoach(page, buildCoachThread(200));
  await page.getByText('Message 200').waitFor();

  await expect(page.getByText('Message 100')).toHaveCount(0);
});

test('the newest message stays in view when a keyboard takes half the screen', async ({ page }) => {
  await openCoach(page, buildCoachThread(40));
  await page.getByText('Message 40').waitFor();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(page.getByText('Message 40')).toBeInViewport({ ratio: 1 });
});

test('sending is disabled while offline', async ({ page }) => {
  await openCoach(page);
  await getComposer(page).fill('Hello');

  await updateDevSettings(page, { isOffline: true });

  await expect(page.getByText('The coach needs a connection')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getButton(page, 'How did my week go?')).toBeDisabled();
});

test('a draft survives a restart', async ({ page }) => {
  await openCoach(page);
  await getComposer(page).fill('Half a thought');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Half a thought'));

  await page.reload();

  await openTab(page, 'Coach');
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a failed question can be retried after a restart', async ({ page }) => {
  await openCoach(page);
  await page.route(COACH_URL, (route) => route.abort(), { times: 1 });
  await sendQuestion(page, 'How does the schedule work?');
  await expect(page.getByText('The coach needs a connection')).toBeVisible();
  await page.reload();
  await openTab(page, 'Coach');

  await getButton(page, 'Try again').click();

  await expect(getMessages(page, 'assistant')).toContainText('carry over');
  await expect(getMessages(page, 'user')).toHaveCount(1);
});

test('a question that the server finds too long returns to the composer', async ({ page }) => {
  const question = 'প্রশ্ন'.repeat(300);
  await openCoach(page);
  await sendQuestion(page, question);
  await expect(page.getByText('That question is too long')).toBeVisible();

  await getButton(page, 'Edit').click();

  await expect(getComposer(page)).toHaveValue(question);
});

test('a confirmed clear empties the thread', async ({ page }) => {
  await openCoach(page, buildCoachThread(4));
  await getButton(page, 'Clear chat').click();

  await getButton(page, 'Clear').click();

  await expect(page.getByText('How can I help?')).toBeVisible();
});

test('a cancelled clear keeps the thread', async ({ page }) => {
  await openCoach(page, buildCoachThread(4));
  await getButton(page, 'Clear chat').click();

  await getButton(page, 'Cancel').click();
  await waitForSheetToClose(page);

  await expect(getMessages(page, 'user')).toHaveCount(2);
});
