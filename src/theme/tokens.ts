export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { cell: 12, input: 16, card: 20, button: 24, sheet: 32 };

export const sizes = { touchTarget: 44, button: 48, row: 70 };

export const opacities = { pressed: 0.65, disabled: 0.45 };

/** Width in points below which screens use their compact layout. */
export const COMPACT_WIDTH = 360;

export const fontFamilies = {
  regular: 'ReadexPro_400Regular',
  semiBold: 'ReadexPro_600SemiBold',
  title: 'Amiri_700Bold',
  mushaf: 'UthmanicHafs',
};

export const typography = {
  display: { fontFamily: fontFamilies.title, fontSize: 46, lineHeight: 72 },
  title: { fontFamily: fontFamilies.title, fontSize: 27, lineHeight: 44 },
  compactTitle: { fontFamily: fontFamilies.title, fontSize: 22, lineHeight: 36 },
  arabicName: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 36 },
  figure: { fontFamily: fontFamilies.semiBold, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  captionBold: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 16 },
};

export type TextVariant = keyof typeof typography;

/**
 * Readex Pro's Arabic letters descend 0.47 em, almost twice the font's declared descent.
 * A phone clips them unless the line height is at least 1.7 em. Amiri's vowel marks need 1.76 em.
 */
export const arabicTypography: typeof typography = {
  ...typography,
  title: { ...typography.title, lineHeight: 48 },
  compactTitle: { ...typography.compactTitle, lineHeight: 39 },
  figure: { ...typography.figure, fontSize: 27, lineHeight: 46 },
  heading: { ...typography.heading, fontSize: 18, lineHeight: 31 },
  body: { ...typography.body, lineHeight: 26 },
  bodyBold: { ...typography.bodyBold, lineHeight: 26 },
  caption: { ...typography.caption, lineHeight: 22 },
  captionBold: { ...typography.captionBold, lineHeight: 22 },
  label: { ...typography.label, fontSize: 12, lineHeight: 20 },
};
