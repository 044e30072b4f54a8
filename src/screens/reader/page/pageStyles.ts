import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_WORD_GAP_EM } from '../../../domain/mushaf/lineFitting';
import { useColors } from '../../../theme/ThemeContext';
import type { ThemeColors } from '../../../theme/themes';
import { fontFamilies, opacities } from '../../../theme/tokens';

/** Ink reaches 1.23 em above and 0.63 em below the baseline, and Android clips it to the box. */
export const LINE_HEIGHT_EM = 2;

/**
 * Orders words from right to left in any interface language. It is a plain object because
 * react-native-web's `StyleSheet.create` rejects `direction`.
 */
export const RTL_LAYOUT = { direction: 'rtl' } as const;

/** The advance of the space that `MushafText` adds on each side. */
const SPACE_WIDTH_EM = 0.22;

const SAJDAH_OVERLINE = '\u06e4';

/** The line above a sajdah word extends up to 0.93 em beyond the word. */
const OVERLINE_SPACE_COUNT = 5;

const MAX_ROW_HEIGHT_EM = 2.6;
const PLACEHOLDER_THICKNESS = 2;

export type PageStyles = ReturnType<typeof createPageStyles>;

/** The styles that all words and rows of a page share. */
export function usePageStyles(fontSize: number): PageStyles {
  const colors = useColors();
  return useMemo(() => createPageStyles(colors, fontSize), [colors, fontSize]);
}

/** Returns the `MushafText` props whose box holds all the ink of `word`. */
export function getWordBox(word: string, styles: PageStyles) {
  return word.includes(SAJDAH_OVERLINE)
    ? { spaceCount: OVERLINE_SPACE_COUNT, style: [styles.word, styles.overlinedWord] }
    : { spaceCount: 1, style: styles.word };
}

function createPageStyles(colors: ThemeColors, fontSize: number) {
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const fillWith = (color: string) => ({ color, backgroundColor: color });
  return StyleSheet.create({
    printedRow: { flex: 1, maxHeight: MAX_ROW_HEIGHT_EM * fontSize },
    justifiedLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    centeredLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: MIN_WORD_GAP_EM * fontSize,
    },
    reflowedHeading: { height: lineHeight },
    paragraph: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: 0.3 * fontSize,
    },
    word: {
      fontFamily: fontFamilies.mushaf,
      fontSize,
      lineHeight,
      // Yoga would otherwise limit the box to a shorter row's height, and clip the lower vowels.
      height: lineHeight,
      marginHorizontal: -SPACE_WIDTH_EM * fontSize,
      color: colors.pageText,
      writingDirection: 'rtl',
      userSelect: 'none',
    },
    overlinedWord: { marginHorizontal: -OVERLINE_SPACE_COUNT * SPACE_WIDTH_EM * fontSize },
    ornament: { color: colors.pageOrnament },
    dimmed: { opacity: opacities.disabled },
    playing: { color: colors.pageHighlight },
    mistake: {
      color: colors.pageMistakeText,
      backgroundColor: colors.pageMistakeBackground,
      borderRadius: 0.35 * fontSize,
    },
    pastMistake: {
      backgroundColor: colors.pagePastMistakeBackground,
      borderRadius: 0.35 * fontSize,
    },
    // A transform does not affect layout: the word's box is filled and flattened to a line.
    hidden: { transform: [{ scaleY: PLACEHOLDER_THICKNESS / lineHeight }] },
    placeholder: fillWith(colors.pagePlaceholder),
    playingPlaceholder: fillWith(colors.pageHighlight),
  });
}
