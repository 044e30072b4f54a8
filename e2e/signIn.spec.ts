import type { Page } from '@playwright/test';

import { createEmail, getCodeField, readLastCode, requestCode } from './support/account';
import { advanceSeconds, getButton, openApp, updateDevSettings } from './support/app';
import { expect, test } from './support/test';
import { toArabicIndicDigits } from '../src/domain/digits';

test.beforeEach(({ page }) => openApp(page));

async function openCodeScreen(page: Page) {
  const email = createEmail();
  await requestCode(page, email);
  const code = await readLastCode(email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

const expectSetup = (page: Page) => expect(page.getByText('Mark at least one page')).toBeVisible();

test('an address with capitals and surrounding spaces signs in', async ({ page }) => {
  const email = createEmail();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await getCodeField(page).fill(await readLastCode(email));
  await expectSetup(page);
});

test('a code in two groups of Arabic digits signs in', async ({ page }) => {
  const digits = toArabicIndicDigits((await openCodeScreen(page)).code);
  await getCodeField(page).fill(`${digits.slice(0, 3)} ${digits.slice(3)}`);
  await expectSetup(page);
});

test('a wrong code is refused', async ({ page }) => {
  const { wrongCode } = await openCodeScreen(page);
  await getCodeField(page).fill(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expect(getCodeField(page)).toBeEmpty();
});

test('too many attempts offer a new code without the countdown', async ({ page }) => {
  const { wrongCode } = await openCodeScreen(page);
  for (let attempt = 1; attempt <= 6; attempt++) {
    await getCodeField(page).fill(wrongCode);
    await expect(getCodeField(page)).toBeEmpty();
  }
  await expect(page.getByRole('alert')).toContainText('Too many tries');
  await expect(getButton(page, 'Send a new code')).toBeVisible();
});

test('a code that is sent again after the countdown signs in', async ({ page }) => {
  const { email } = await openCodeScreen(page);
  await expect(page.getByText(/^You can ask for a new code in \d+\ss/)).toBeVisible();
  await advanceSeconds(page, 30);
  await getButton(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await getCodeField(page).fill(await readLastCode(email));
  await expectSetup(page);
});

test('a code that is typed offline is kept for another try', async ({ page }) => {
  const { code } = await openCodeScreen(page);
  await updateDevSettings(page, { isOffline: true });
  await getCodeField(page).fill(code);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await updateDevSettings(page, { isOffline: false });
  await getButton(page, 'Sign in').click();

  await expectSetup(page);
});

test('a test login in the dev menu signs in', async ({ page }) => {
  await getButton(page, 'Dev menu').click();
  await getButton(page, 'yusuf@example.com').click();
  await expectSetup(page);
});
