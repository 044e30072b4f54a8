import type { Page } from '@playwright/test';

import { createRange } from '../../src/domain/createRange';
import { themes } from '../../src/theme/themes';
import type { WidgetTimeline } from '../../src/widgets/timeline';
import { buildTimeline } from '../../test/factories/buildTimeline';
import { openApp } from '../support/app';
import { openWidgetPreview } from '../support/prayer';
import { expect, test } from '../support/test';

const TIMELINES = {
  'in-progress': buildTimeline(),
  'done-without-location': buildTimeline({ day: { remainingPages: [] }, prayerOptions: null }),
  paused: buildTimeline({ day: { isPaused: true, assignedPages: [], remainingPages: [] } }),
  'long-texts': buildTimeline({
    day: { assignedPages: createRange(563, 604), remainingPages: createRange(591, 604) },
    theme: themes.night,
  }),
  'right-to-left': { ...buildTimeline(), isRtl: true },
  expired: buildTimeline({ firstDate: '2027-01-01' }),
};

async function publishTimeline(page: Page, timeline: WidgetTimeline) {
  await page.evaluate((value) => devControls.services.widgets.publishTimeline(value), timeline);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  // Waits for the timeline that the app publishes after launch, which would replace a test's.
  await expect(await openWidgetPreview(page)).toContainText('Open Dawr');
});

test('Android widget states', async ({ page }) => {
  for (const [name, timeline] of Object.entries(TIMELINES)) {
    await publishTimeline(page, timeline);
    await page
      .getByTestId('widget-gallery')
      .screenshot({ path: `screenshots/widgets/${name}.png` });
  }
});

test("Image for Android's widget picker", async ({ page }) => {
  await publishTimeline(page, TIMELINES['in-progress']);
  await page.getByTestId('widget-4x2').screenshot({
    path: 'screenshots/widgets/picker-preview.png',
    omitBackground: true,
    style:
      ':not([data-testid="widget-4x2"] *) { visibility: hidden; background: none !important } [data-testid="widget-4x2"] * { visibility: visible }',
  });
});
