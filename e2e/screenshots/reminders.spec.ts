import {
  getButton,
  getSwitch,
  openApp,
  openTab,
  updateDevSettings,
  waitForSheetToClose,
} from '../support/app';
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

  await updateDevSettings(page, { isDiskFull: true });
  await getSwitch(page, 'Remind me').click();
  await getButton(page, 'Done').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'reminders-save-failed');

  await updateDevSettings(page, { isDiskFull: false });
  await getButton(page, 'Done').click();
  await waitForSheetToClose(page);
  await captureScreen(page, 'reminders-off');
});
