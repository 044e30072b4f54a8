import AxeBuilder from '@axe-core/playwright';
import { type CDPSession, expect, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import { DEFAULT_THEME_NAME, type ThemeName } from '../../src/theme/themes';

const DEFAULT_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const ANIMATION_TIMEOUT_MS = 350;

const cdpSessions = new WeakMap<Page, CDPSession>();

/**
 * Saves the screen as `screenshots/<language>-<theme>-<width>/<name>.png` for the smallest and the
 * largest phone, and fails the test if axe finds a serious accessibility violation on it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  themeNames: readonly ThemeName[] = [DEFAULT_THEME_NAME, 'night'],
) {
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    for (const themeName of themeNames) {
      await selectTheme(page, themeName);
      await page.screenshot({
        path: `screenshots/${i18n.language}-${themeName}-${phone.width}/${name}.png`,
        style: '[aria-label="Dev menu"] { display: none } * { outline: none }',
      });
    }
  }
  await selectTheme(page, DEFAULT_THEME_NAME);
  await emulatePhone(page, DEFAULT_PHONE);
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}

async function emulatePhone(page: Page, { width, height, insets }: typeof DEFAULT_PHONE) {
  // The insets last only while their session is attached.
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

async function selectTheme(page: Page, themeName: ThemeName) {
  await page.evaluate((value) => devControls.selectTheme(value), themeName);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The rules on tab order concern a browser, not a phone.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}
