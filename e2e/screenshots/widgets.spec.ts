import type { Page } from '@playwright/test';

import { createRange } from '../../src/domain/createRange';
import { i18n } from '../../src/i18n/i18n';
import { themes } from '../../src/theme/themes';
import type { WidgetTimeline } from '../../src/widgets/timeline';
import { buildTimeline, LONDON_PRAYER_OPTIONS } from '../../test/factories/buildTimeline';
import { TROMSO } from '../../test/fixtures/cities';
import { openApp } from '../support/app';
import { openWidgetPreview } from '../support/prayer';
import { expect, test } from '../support/test';

const TIMELINE_OVERRIDES = {
  'in-progress': {},
  'done-without-location': { day: { remainingPages: [] }, prayerOptions: null },
  paused: { day: { isPaused: true, assignedPages: [], remainingPages: [] } },
  'long-texts': {
    day: { assignedPages: createRange(563, 604), remainingPages: createRange(591, 604) },
    prayerOptions: { ...LONDON_PRAYER_OPTIONS, ...TROMSO },
    theme: themes.night,
  },
  expired: { firstDate: '2027-01-01' },
};

/** Hides all but the wide widget, so that its corners are transparent. */
const ISOLATION_STYLE = `:not([data-testid="widget-4x2"], [data-testid="widget-4x2"] *) {
  visibility: hidden;
  background: none !important;
}
[data-testid="widget-4x2"] { visibility: visible }`;

async function publishTimeline(page: Page, timeline: WidgetTimeline) {
  await page.evaluate((value) => devControls.services.widgets.publishTimeline(value), timeline);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  // Waits for the timeline that the app publishes after launch, which would replace a test's.
  await expect(await openWidgetPreview(page)).toContainText(i18n.t('widgets.openApp'));
});

test('Android widget states', async ({ page }) => {
  for (const [name, overrides] of Object.entries(TIMELINE_OVERRIDES)) {
    await publishTimeline(page, buildTimeline(overrides));
    await page
      .getByTestId('widget-gallery')
      .screenshot({ path: `screenshots/widgets/${i18n.language}/${name}.png` });
  }
});

test("Image for Android's widget picker", async ({ page }) => {
  await publishTimeline(page, buildTimeline());
  await page.getByTestId('widget-4x2').screenshot({
    path: `screenshots/widgets/${i18n.language}/picker-preview.png`,
    omitBackground: true,
    style: ISOLATION_STYLE,
  });
});
