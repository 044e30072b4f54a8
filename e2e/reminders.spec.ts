import type { Page } from '@playwright/test';

import { getButton, openApp, openTab } from './support/app';
import { setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import type { FakeNotifier } from '../test/fakes/FakeNotifier';

function getNotifier(page: Page) {
  return page.evaluateHandle(() => devControls.services.notifier as FakeNotifier);
}

async function expectNextReminderAt(page: Page, time: string) {
  const notifier = await getNotifier(page);
  await expect
    .poll(() => notifier.evaluate(({ scheduledNotifications }) => scheduledNotifications[0]?.time))
    .toBe(Date.parse(time));
}

test('a new time in Settings moves the next reminder', async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Daily reminder, 06:30').click();
  await page.getByLabel('Time', { exact: true }).fill('20:15');
  await getButton(page, 'Done').click();

  await expectNextReminderAt(page, '2027-01-08T20:15Z');
});

test("denied reminders start once they are allowed in the phone's settings", async ({ page }) => {
  await openApp(page, { deniedPermissions: ['notifications'] });
  await setUpJuz30(page);
  await openTab(page, 'Settings');

  await getButton(page, /^Notifications are off,/).click();

  await expectNextReminderAt(page, '2027-01-09T06:30Z');
});

for (const [origin, openOrigin] of Object.entries({
  'another tab': (page: Page) => openTab(page, 'Settings'),
  'a pushed screen': (page: Page) => getButton(page, 'Extra page').click(),
})) {
  test(`a tap on a reminder opens Today from ${origin}`, async ({ page }) => {
    await openApp(page);
    await setUpJuz30(page);
    const todayHeading = page.getByRole('heading', { name: 'Today’s pages' });
    await openOrigin(page);
    await expect(todayHeading).toBeHidden();

    await (await getNotifier(page)).evaluate((notifier) => notifier.tapNotification());

    await expect(todayHeading).toBeVisible();
  });
}
