import { expect, type Locator, type Page } from '@playwright/test';

import { localizeExact } from './localize';
import { SERVER_PORT } from './ports';
import type { DevSettings } from '../../dev/devSettings';
import { isRtl } from '../../src/i18n/i18n';

interface OpenAppOptions extends Partial<DevSettings> {
  /** The ISO 8601 time at which the app's clock starts. */
  time?: string;
}

/** Opens a fresh install. Its clock and dev settings persist across `page.reload()`. */
export async function openApp(
  page: Page,
  { time = '2027-01-08T13:11:00Z', ...settings }: OpenAppOptions = {},
) {
  const clockOffsetMs = Date.parse(time) - Date.now();
  await page.addInitScript(
    (json) => {
      localStorage.devSettings ??= json;
    },
    JSON.stringify({ serverPort: SERVER_PORT, clockOffsetMs, ...settings }),
  );
  await page.goto('/');
  // A fresh install in Arabic restarts once, to change its layout direction.
  if (isRtl()) await expectLayoutDirection(page, 'rtl');
}

export async function expectLayoutDirection(page: Page, direction: 'ltr' | 'rtl') {
  await expect(page.locator('html')).toHaveAttribute('dir', direction);
}

export async function advanceDays(page: Page, dayCount: number) {
  await page.evaluate((count) => devControls.advanceDays(count), dayCount);
}

export async function advanceSeconds(page: Page, seconds: number) {
  await page.evaluate((count) => devControls.advanceSeconds(count), seconds);
}

export async function updateDevSettings(page: Page, changes: Partial<DevSettings>) {
  await page.evaluate((values) => devControls.updateDevSettings(values), changes);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name: localizeExact(name), exact: true });
}

export function getCheckbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('checkbox', { name: localizeExact(name), exact: true });
}

export function getSwitch(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('switch', { name: localizeExact(name), exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name: localizeExact(name), exact: true }).click();
}

export async function waitForSheetToClose(page: Page) {
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}
