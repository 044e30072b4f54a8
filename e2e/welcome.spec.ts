import { expectLayoutDirection, getButton, openApp } from './support/app';
import { emulateFontScale } from './support/fontScale';
import { expect, test } from './support/test';

test('the language can be changed before Setup', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'العربية').click();

  await expectLayoutDirection(page, 'rtl');
  await expect(getButton(page, 'المتابعة دون حساب')).toBeVisible();
});

test('the buttons stay on a small screen with large text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await getButton(page, 'Sign in with e-mail').waitFor();

  await emulateFontScale(page, 1.6);

  await expect(getButton(page, 'Sign in with e-mail')).toBeInViewport({ ratio: 1 });
});
