import { SAMPLE_PROFILES } from '../../dev/samples/sampleProfiles';
import { createEmail, getCodeField, readLastCode, requestCode } from '../support/account';
import { advanceSeconds, getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { SERVER_URL } from '../support/ports';
import { captureBusyScreen, captureScreen } from '../support/screenshot';
import { buildHistoryRows, openServerAccount } from '../support/serverAccount';
import { stallRequests, stubServerError } from '../support/serverErrors';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test('Sign-in', async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Sign in with e-mail/).click();
  await captureScreen(page, 'sign-in');

  await page.getByRole('textbox').fill('maryam@example');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-invalid');

  await stubServerError(page, '/auth/code', 429, 'too_many_requests');
  await page.getByRole('textbox').fill('maryam@example.com');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-rate-limited');

  await stallRequests(page, '/auth/code');
  await getButton(page, 'Send code').click();
  await captureBusyScreen(page, 'sign-in-sending');
});

test('Code', async ({ page }) => {
  await requestCode(page, createEmail());
  await getCodeField(page).fill('204');
  await captureScreen(page, 'code');

  await advanceSeconds(page, 30);
  await getButton(page, 'Send a new code').waitFor();
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'code-incomplete');

  for (const [status, code] of [
    [400, 'code_incorrect'],
    [400, 'code_expired'],
    [429, 'too_many_attempts'],
  ] as const) {
    await stubServerError(page, '/auth/verify', status, code);
    await getCodeField(page).fill('204817');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, `code-${code.split('_').at(-1)}`);
  }

  await stubServerError(page, '/auth/code', 429, 'too_many_requests');
  await getButton(page, 'Send a new code').click();
  await captureScreen(page, 'code-resend-failed');

  await page.unrouteAll();
  await getButton(page, 'Send a new code').click();
  await page.getByText(localize('A new code is on its way.')).waitFor();
  await captureScreen(page, 'code-resent');

  await updateDevSettings(page, { isOffline: true });
  await getCodeField(page).fill('204817');
  await captureScreen(page, 'code-offline');

  await updateDevSettings(page, { isOffline: false });
  await stallRequests(page, '/auth/verify');
  await getButton(page, 'Sign in').click();
  await captureBusyScreen(page, 'code-verifying');
});

test('Restore', async ({ page }) => {
  const account = await openServerAccount();
  await account.pushRows(buildHistoryRows({ ...SAMPLE_PROFILES.tenYears, dayCount: 50 }));
  // Only the first request is answered.
  await page.route(`${SERVER_URL}/sync`, async (route) => {
    if (route.request().postDataJSON().cursor === 0) await route.continue();
  });
  await requestCode(page, account.email);
  await getCodeField(page).fill(await readLastCode(account.email));
  await page.getByText(localize(/^\d\d[%٪]$/)).waitFor();
  await captureScreen(page, 'restore');

  await stubServerError(page, '/sync', 429, 'too_many_requests');
  await page.getByText(localize('The server is having trouble')).waitFor();
  await captureScreen(page, 'restore-failed');

  await updateDevSettings(page, { isOffline: true });
  await captureScreen(page, 'restore-offline');
});
