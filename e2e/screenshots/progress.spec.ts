import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { failDatabaseCalls, getCalendarDay, openInsights } from '../support/progress';
import { revisePage } from '../support/reader';
import { loadSampleHistory } from '../support/samples';
import { captureScreen } from '../support/screenshot';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test('Progress without history', async ({ page }) => {
  await setUpJuz30(page);
  await openTab(page, 'Progress');
  await captureScreen(page, 'calendar-empty');
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-empty');
  await openTab(page, 'Today');
  await revisePage(page, 582);
  await openTab(page, 'Progress');
  await captureScreen(page, 'insights-first-page');
});

test('Progress after a failed read', async ({ page }) => {
  await setUpJuz30(page);
  await failDatabaseCalls(page);
  await openTab(page, 'Progress');
  await captureScreen(page, 'calendar-error');
});

test('Calendar', async ({ page }) => {
  await loadSampleHistory(page, 'threeMonths');
  await openTab(page, 'Progress');
  await getButton(page, 'January 2027').click();
  await getButton(page, 'Previous year').click();
  await captureScreen(page, 'calendar-months');
  await getButton(page, 'December 2026').click();
  await getCalendarDay(page, '15 December').click();
  await captureScreen(page, 'calendar');
  await getButton(page, /December, 0 pages$/)
    .first()
    .click();
  await captureScreen(page, 'calendar-missed');
  await getButton(page, 'Previous month').click();
  await getButton(page, /Paused, 0 pages$/)
    .first()
    .click();
  await captureScreen(page, 'calendar-paused');
});

test('An entry', async ({ page }) => {
  await setUpJuz30(page);
  await revisePage(page, 582, 'Okay');
  await openTab(page, 'Progress');
  await captureScreen(page, 'calendar-partial');
  await getButton(page, /^Page 582,/).click();
  await captureScreen(page, 'calendar-entry');
  await getButton(page, 'Delete revision').click();
  await captureScreen(page, 'calendar-entry-delete');
  await updateDevSettings(page, { isDiskFull: true });
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'calendar-entry-failed');
});

test('Insights', async ({ page }) => {
  await loadSampleHistory(page, 'threeMonths');
  await openInsights(page);
  await captureScreen(page, 'insights');
  await getButton(page, /, Ayah /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-lists');
  await getButton(page, /^Weekly report/).click();
  await captureScreen(page, 'insights-report');
});

test('Insights of a hafiz', async ({ page }) => {
  test.slow();
  await loadSampleHistory(page, 'tenYears');
  await openInsights(page);
  await captureScreen(page, 'insights-hafiz');
  await page.getByText(localize('Ayahs with mistakes')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-hafiz-lists');
});
