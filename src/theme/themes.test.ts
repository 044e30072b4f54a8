import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { type ColorName, THEME_NAMES, type ThemeColors, themes } from './themes';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;
const SURFACES: ColorName[] = ['primary', 'sheetBackground', 'cardBackground', 'controlBackground'];
const NEUTRAL_COLORS: ColorName[] = ['text', 'textMuted'];
const STATUS_COLORS: ColorName[] = ['accent', 'strong', 'okay', 'weak'];

interface Usage {
  foregrounds: ColorName[];
  backgrounds: ColorName[];
  overlay?: ColorName;
}

const TEXT_USAGES: Record<string, Usage> = {
  'a surface': { foregrounds: [...NEUTRAL_COLORS, ...STATUS_COLORS], backgrounds: SURFACES },
  'the dark overlay': {
    foregrounds: [...NEUTRAL_COLORS, ...STATUS_COLORS],
    backgrounds: SURFACES,
    overlay: 'darkOverlay',
  },
  'the light overlay': {
    foregrounds: NEUTRAL_COLORS,
    backgrounds: SURFACES,
    overlay: 'lightOverlay',
  },
  'a light fill': {
    foregrounds: ['controlBackground'],
    backgrounds: [...STATUS_COLORS, 'activityMedium'],
  },
  'a day with 1–4 pages': { foregrounds: ['text'], backgrounds: ['activityLow'] },
  'the Mushaf page': {
    foregrounds: ['pageText', 'pageOrnament', 'pageHighlight', 'pageMistakeText'],
    backgrounds: ['pageBackground'],
  },
  'a surah banner': {
    foregrounds: ['pageText', 'pageOrnament'],
    backgrounds: ['pageBannerBackground'],
  },
  'a mistake mark': {
    foregrounds: ['pageText', 'pageMistakeText'],
    backgrounds: ['pageMistakeBackground', 'pagePastMistakeBackground'],
  },
};

/** Source-over compositing in sRGB. colord's `mix` blends in LAB, which a screen does not. */
function compositeColors(overlayColor: string, backgroundColor: string) {
  const overlay = colord(overlayColor).toRgb();
  const background = colord(backgroundColor).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') =>
    overlay[channel] * overlay.a + background[channel] * (1 - overlay.a);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function listFailures(colors: ThemeColors, usage: Usage, minContrast: number) {
  const { foregrounds, backgrounds, overlay } = usage;
  return backgrounds
    .flatMap((background) => {
      const fill = overlay
        ? compositeColors(colors[overlay], colors[background])
        : colors[background];
      return foregrounds.map((foreground) => ({
        foreground,
        background,
        contrast: colord(colors[foreground]).contrast(fill),
      }));
    })
    .filter(({ contrast }) => contrast < minContrast);
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const colors = themes[themeName];

  test.each(Object.entries(TEXT_USAGES))('text on %s has a contrast of 4.5:1', (_name, usage) => {
    expect(listFailures(colors, usage, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('a coloured icon on the light overlay has a contrast of 3:1', () => {
    const usage: Usage = {
      foregrounds: STATUS_COLORS,
      backgrounds: SURFACES,
      overlay: 'lightOverlay',
    };

    expect(listFailures(colors, usage, MIN_ICON_CONTRAST)).toEqual([]);
  });
});

test('only the night theme darkens the Mushaf', () => {
  const darkNames = THEME_NAMES.filter((name) => colord(themes[name].pageBackground).isDark());

  expect(darkNames).toEqual(['night']);
});
