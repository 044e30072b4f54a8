import { signIn } from '../support/account';
import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { exportFile, importFile, openRestoreSheet } from '../support/dataTransfer';
import { localize } from '../support/localize';
import { captureBusyScreen, captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test.describe('in Settings', () => {
  test.beforeEach(async ({ page }) => {
    await setUpJuz30(page);
    await openTab(page, 'Settings');
  });

  test('an export and an import', async ({ page }) => {
    const scrollTarget = getButton(page, /^Export to a file/);
    const path = await exportFile(page);
    await updateDevSettings(page, { isReadStalled: true });
    await scrollTarget.click();
    await importFile(page, { path });
    await captureBusyScreen(page, 'transfer-pending', { scrollTarget });

    await updateDevSettings(page, { isReadStalled: false });
    await page.getByText(localize('This phone already has everything')).waitFor();
    await captureScreen(page, 'transfer-unchanged', { scrollTarget });
  });

  test('a failed export and a damaged file', async ({ page }) => {
    await importFile(page, { text: '{"format":"dawr-export","version":1,"tables":{' });
    await updateDevSettings(page, { isDiskFull: true });
    await getButton(page, /^Export to a file/).click();
    await captureScreen(page, 'transfer-failed', {
      scrollTarget: getButton(page, /^Import from a file/),
    });
  });
});

test("Setup's restore sheet", async ({ page }) => {
  await getButton(page, 'Continue as guest').click();
  await openRestoreSheet(page);
  await captureScreen(page, 'restore-sheet');
  await importFile(page, { text: 'page,date' });
  await captureScreen(page, 'restore-sheet-foreign-file');

  await signIn(page);
  await openRestoreSheet(page);
  await captureScreen(page, 'restore-sheet-signed-in');
});
