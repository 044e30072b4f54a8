import AxeBuilder from '@axe-core/playwright';
import { type CDPSession, expect, type Page } from '@playwright/test';

// The last one is the default viewport, so a test continues at the size that it started with.
const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const ANIMATION_TIMEOUT_MS = 350;

const cdpSessions = new WeakMap<Page, CDPSession>();

/**
 * Saves the screen as `screenshots/<width>/<name>.png` for each phone size,
 * and fails the test if axe finds a serious accessibility violation on it.
 */
export async function captureScreen(page: Page, name: string) {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({
      path: `screenshots/${width}/${name}.png`,
      style: '[aria-label="Dev menu"] { display: none } * { outline: none }',
    });
  }
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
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
