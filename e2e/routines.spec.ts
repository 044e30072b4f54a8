import { advanceDays, getButton, openApp, openTab } from './support/app';
import { chooseMenuAction, submitContinuePage } from './support/routines';
import { markJuz30, saveSetup, setUpJuz30 } from './support/setup';
import { expect, test } from './support/test';
import { expectListedPages } from './support/today';

test.beforeEach(({ page }) => openApp(page));

test('Lighten today trims a day with carried pages to the quota', async ({ page }) => {
  await setUpJuz30(page);
  await advanceDays(page, 1);
  await expect(page.getByLabel('0 of 8 pages revised')).toBeVisible();

  await chooseMenuAction(page, 'Lighten today');

  await expectListedPages(page, [582, 583, 584, 585]);
});

test('a plan that is resumed after nine days continues with the next pages', async ({ page }) => {
  await setUpJuz30(page);
  await chooseMenuAction(page, 'Log pages');
  await getButton(page, 'Rate').click();
  await getButton(page, 'Strong').click();

  await chooseMenuAction(page, 'Pause the plan');
  await advanceDays(page, 9);
  await expect(page.getByText('Since Sat, 9 Jan')).toBeVisible();
  await getButton(page, 'Resume').click();

  await expectListedPages(page, [586, 587, 588, 589]);
});

test('a page chosen in Setup starts today', async ({ page }) => {
  await getButton(page, 'Continue as guest').click();
  await markJuz30(page);
  await getButton(page, 'From page 582').click();
  await submitContinuePage(page, '595');
  await saveSetup(page);

  await expectListedPages(page, [595, 596, 597, 598]);
});

test('a page chosen in Settings starts tomorrow', async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Continue from a page').click();
  await submitContinuePage(page, '595');
  await expect(page.getByText('Next day starts at page 595')).toBeVisible();

  await advanceDays(page, 1);
  await openTab(page, 'Today');

  await expectListedPages(page, [595, 596, 597, 598]);
});
