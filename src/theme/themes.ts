const teal = {
  primary: '#036670',
  sheetBackground: '#034f58',
  cardBackground: '#0a6069',
  /** Chips, inputs, and text on `accent`. */
  controlBackground: '#023a41',
  accent: '#f3d48e',
  text: '#ffffff',
  textMuted: '#d6ecee',
  strong: '#93e6bb',
  okay: '#f3d48e',
  weak: '#ffc9bb',
  /** Only `text` and `textMuted` keep a contrast of 4.5:1 on it; other colours suit icons. */
  lightOverlay: 'rgba(255, 255, 255, 0.08)',
  darkOverlay: 'rgba(0, 0, 0, 0.14)',
  outline: 'rgba(255, 255, 255, 0.5)',
  track: 'rgba(255, 255, 255, 0.2)',
  divider: 'rgba(255, 255, 255, 0.09)',
  /** Days with 1–4 and 5–9 revised pages. */
  activityLow: '#14808a',
  activityMedium: '#62bdb4',
  pageBackground: '#fbf7ec',
  pageText: '#17201f',
  /** Surah banners and ayah markers. */
  pageOrnament: '#036670',
  /** The playing ayah. */
  pageHighlight: '#007a87',
  pageBannerBackground: '#e8ebe1',
  pagePlaceholder: '#c3d4cd',
  pageMistakeText: '#b3261e',
  pageMistakeBackground: '#f6ddd2',
  /** A word that was marked in a recent revision. */
  pagePastMistakeBackground: '#f9e8db',
};

export type ThemeColors = typeof teal;
export type ColorName = keyof ThemeColors;

export const themes = {
  teal,
  green: {
    ...teal,
    primary: '#086445',
    sheetBackground: '#064d35',
    cardBackground: '#0e5e43',
    controlBackground: '#043927',
    textMuted: '#cfe8dc',
    activityLow: '#177f5c',
    activityMedium: '#6cc199',
    pageOrnament: '#086445',
    pageHighlight: '#067d53',
  },
  slate: {
    ...teal,
    primary: '#124e66',
    sheetBackground: '#0e3c4f',
    cardBackground: '#174b60',
    controlBackground: '#0a2c3a',
    textMuted: '#c4dae4',
    activityLow: '#26708d',
    activityMedium: '#72b4cc',
    pageOrnament: '#124e66',
    pageHighlight: '#12739b',
  },
  indigo: {
    ...teal,
    primary: '#3d52a0',
    sheetBackground: '#2f3f7c',
    cardBackground: '#3b4e95',
    controlBackground: '#222e5b',
    textMuted: '#dde2f7',
    activityLow: '#556bbf',
    activityMedium: '#9dadea',
    pageOrnament: '#3d52a0',
    pageHighlight: '#3f5bcc',
  },
  blue: {
    ...teal,
    primary: '#145f82',
    sheetBackground: '#0f4a65',
    cardBackground: '#195a79',
    controlBackground: '#0b364a',
    textMuted: '#d1e6f1',
    activityLow: '#2478a0',
    activityMedium: '#74bbdc',
    pageOrnament: '#145f82',
    pageHighlight: '#0f73a6',
  },
  night: {
    ...teal,
    primary: '#14201f',
    sheetBackground: '#0d1615',
    cardBackground: '#1c2b2a',
    controlBackground: '#060c0b',
    text: '#f1f4f2',
    textMuted: '#a9bdba',
    activityLow: '#24615f',
    activityMedium: '#58aba2',
    pageBackground: '#0a1110',
    pageText: '#e9e4d4',
    pageOrnament: '#7fc4bb',
    pageHighlight: '#f3d48e',
    pageBannerBackground: '#152423',
    pagePlaceholder: '#344846',
    pageMistakeText: '#ffb4a3',
    pageMistakeBackground: '#3f211c',
    pagePastMistakeBackground: '#2b1b17',
  },
} satisfies Record<string, ThemeColors>;

export type ThemeName = keyof typeof themes;

export const THEME_NAMES = Object.keys(themes) as ThemeName[];

export const DEFAULT_THEME_NAME: ThemeName = 'teal';
