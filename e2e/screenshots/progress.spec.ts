import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { getCalendarDay, openInsights } from '../support/progress';
import { revisePage } from '../support/reader';
import { captureReadStates } from '../support/readStates';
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

test('Progress with a slow or failed read', async ({ page }) => {
  await setUpJuz30(page);
  await captureReadStates(page, 'calendar', () => openTab(page, 'Progress'));
  await captureReadStates(page, 'insights', () => openTab(page, 'Insights'));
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
  await captureScreen(page, 'insights-lists', { scrollTarget: getButton(page, /, Ayah /).last() });
  await captureReadStates(page, 'insights-report', () => getButton(page, /^Weekly report/).click());
  await getButton(page, 'Try again').click();
  await getButton(page, 'Share report').waitFor();
  await captureScreen(page, 'insights-report');
  await page.evaluate(() => {
    devControls.services.sharing.shareText = () => Promise.reject(new Error('Sharing failed'));
  });
  await getButton(page, 'Share report').click();
  await captureScreen(page, 'insights-report-share-failed');
});

test('Insights of a hafiz', async ({ page }) => {
  test.slow();
  await loadSampleHistory(page, 'tenYears');
  await openInsights(page);
  await captureScreen(page, 'insights-hafiz');
  await captureScreen(page, 'insights-hafiz-lists', {
    scrollTarget: page.getByText(localize('Ayahs with mistakes')),
  });
});
