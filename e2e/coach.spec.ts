import { setUpAccount } from './support/account';
import { getButton, openApp, openTab } from './support/app';
import { COACH_URL, getComposer, getMessages } from './support/coach';
import { finishPage } from './support/reader';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { openExtraPage } from './support/today';

test.beforeEach(({ page }) => openApp(page));

test('acceptance 9: a new account sees the enable prompt, and nothing is sent', async ({
  page,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await setUpAccount(page);

  await openTab(page, 'Coach');

  await expect(getButton(page, 'Turn on the coach')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  expect(requestUrls).not.toContain(COACH_URL);
});

test('acceptance 10: the coach names the one weak page', async ({ page }) => {
  await setUpAccount(page);
  await openExtraPage(page, 590);
  await finishPage(page, 'Weak');
  await openTab(page, 'Coach');
  await getButton(page, 'Turn on the coach').click();

  await getButton(page, 'What should I revise first?').click();

  await expect(getMessages(page, 'assistant')).toContainText('Start with page 590');
});

test('the Settings switch turns the coach on', async ({ page }) => {
  await setUpAccount(page);
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Coach', checked: false }).click();

  await openTab(page, 'Coach');
  await expect(getComposer(page)).toBeVisible();
});

test('a guest is led to sign in', async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Coach');

  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
});
