import type { Page } from '@playwright/test';

import { getButton, openApp, openTab, updateDevSettings } from '../support/app';
import { localize } from '../support/localize';
import { captureScreen } from '../support/screenshot';
import { stallRequests } from '../support/serverErrors';
import { setUpJuz30 } from '../support/setup';
import { test } from '../support/test';

function captureAudioSection(page: Page, name: string) {
  const scrollTarget = page.getByText(localize('Download today’s audio'));
  return captureScreen(page, name, { scrollTarget });
}

async function failFileOperation(page: Page, operation: 'deleteDirectory' | 'getDirectorySize') {
  await page.evaluate((name) => {
    devControls.services.fileStore[name] = () => Promise.reject<never>(new Error('I/O error'));
  }, operation);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await setUpJuz30(page);
});

test('downloading audio', async ({ page }) => {
  await openTab(page, 'Settings');
  await captureAudioSection(page, 'settings-audio');

  await updateDevSettings(page, { isOffline: true });
  await getButton(page, /^Download today’s audio/).click();
  await page.getByRole('alert').waitFor();
  await captureAudioSection(page, 'settings-audio-download-failed');

  await updateDevSettings(page, { isOffline: false });
  await stallRequests(page, '/audio/1/585');
  await getButton(page, /^Download today’s audio/).click();
  await page.getByText(localize('3 of 4 pages')).waitFor();
  await captureAudioSection(page, 'settings-audio-downloading');
});

test('clearing downloaded audio', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, /^Download today’s audio/).click();
  await page.getByText(localize('4 pages ready offline')).waitFor();
  await captureAudioSection(page, 'settings-audio-downloaded');

  await getButton(page, 'Clear downloaded audio').click();
  await captureScreen(page, 'settings-audio-clear');

  await failFileOperation(page, 'deleteDirectory');
  await getButton(page, 'Clear').click();
  await captureScreen(page, 'settings-audio-clear-failed');
});

test('storage that cannot be measured', async ({ page }) => {
  await failFileOperation(page, 'getDirectorySize');
  await openTab(page, 'Settings');
  await page.getByRole('alert').waitFor();
  await captureAudioSection(page, 'settings-audio-unreadable');
});
