import { getButton, openApp, openTab, waitForSheetToClose } from '../support/app';
import { localize } from '../support/localize';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test('the reminder setting', async ({ page }) => {
  await openApp(page, { deniedPermissions: ['notifications'] });
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'reminders-denied');

  await getButton(page, /^Daily reminder,/).click();
  await captureScreen(page, 'reminders-sheet');

  await page.getByRole('switch', { name: localize('Remind me') }).click();
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  await captureScreen(page, 'reminders-off');
});
