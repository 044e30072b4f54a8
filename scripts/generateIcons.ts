// Draws the app's icons and splash image from the logo's paths.
import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../e2e/support/chromium';
import { LOGO_VIEW_SIZE, logoPaths } from '../src/components/logoPaths';
import { themes } from '../src/theme/themes';

const IMAGE_SIZE = 1024;
const { outerStar, innerStar, wordmark } = logoPaths;
const { accent, primary, sheetBackground, text } = themes.teal;

const colorLogo = `
  <path d="${outerStar.d}" stroke-width="${outerStar.strokeWidth * 1.3}" stroke="${accent}" fill="${sheetBackground}"/>
  <path d="${innerStar.d}" stroke-width="${innerStar.strokeWidth * 1.3}" stroke="${accent}" fill="none"/>
  <path d="${wordmark.d}" fill="${text}"/>`;
const monochromeLogo = `<path d="${outerStar.d}${wordmark.d}" fill-rule="evenodd" fill="${text}"/>`;

// Android masks an adaptive icon to as little as the central 61% of its width.
const IMAGES = [
  { name: 'icon', logo: colorLogo, logoScale: 0.84, background: primary },
  { name: 'adaptive-icon', logo: colorLogo, logoScale: 0.58 },
  { name: 'monochrome-icon', logo: monochromeLogo, logoScale: 0.58 },
  { name: 'notification-icon', logo: monochromeLogo, logoScale: 1 },
  { name: 'splash', logo: colorLogo, logoScale: 1 },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, logo, logoScale, background = 'transparent' } of IMAGES) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${IMAGE_SIZE * logoScale}" viewBox="0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}">${logo}</svg>
      </body>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
