import AxeBuilder from '@axe-core/playwright';
import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

import { emulateFontScale } from './fontScale';
import { i18n } from '../../src/i18n/i18n';
import { DEFAULT_THEME_NAME, type ThemeName } from '../../src/theme/themes';

const DEFAULT_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const LARGE_FONT_SCALE = 1.3;
const ANIMATION_TIMEOUT_MS = 350;

const cdpSessions = new WeakMap<Page, CDPSession>();

interface CaptureOptions {
  themeNames?: readonly ThemeName[];
  /** An element to scroll to the centre of each screenshot. */
  scrollTarget?: Locator;
}

/**
 * Saves the screen as `screenshots/<language>-<variant>/<name>.png`, once no button is busy.
 * The variants are `<theme>-<width>` for the smallest and the largest phone, and `large-text`.
 * The test fails if axe finds a serious accessibility violation on the screen.
 */
export async function captureScreen(page: Page, name: string, options?: CaptureOptions) {
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await captureBusyScreen(page, name, options);
}

/** `captureScreen` for a state in which a button stays busy. */
export async function captureBusyScreen(
  page: Page,
  name: string,
  { themeNames = [DEFAULT_THEME_NAME, 'night'], scrollTarget }: CaptureOptions = {},
) {
  async function saveVariant(variant: string) {
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({
      path: `screenshots/${i18n.language}-${variant}/${name}.png`,
      style: '[aria-label="Dev menu"] { display: none } * { outline: none }',
    });
  }

  async function saveThemes(width: number) {
    for (const themeName of themeNames) {
      await selectTheme(page, themeName);
      await saveVariant(`${themeName}-${width}`);
    }
  }

  await emulatePhone(page, SMALL_PHONE);
  await saveThemes(SMALL_PHONE.width);

  await selectTheme(page, DEFAULT_THEME_NAME);
  const restoreFontScale = await emulateFontScale(page, LARGE_FONT_SCALE);
  await saveVariant('large-text');
  await restoreFontScale();

  await emulatePhone(page, LARGE_PHONE);
  await saveThemes(LARGE_PHONE.width);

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
