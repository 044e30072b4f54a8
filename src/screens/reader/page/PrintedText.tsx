import { type ReactNode, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { type PageStyles, RTL_LAYOUT, usePageStyles } from './pageStyles';
import { SurahHeading } from './SurahHeading';
import { getPageFontSize, getTextWidthEm } from '../../../domain/mushaf/lineFitting';
import type { Token } from '../../../domain/reader/tokens';
import type { PageRow } from '../../../mushaf/pageLayout';
import { spacing } from '../../../theme/tokens';

const SIDE_MARGIN = spacing.lg;

export interface TokenRowLayout {
  tokens: Token[];
  pageStyles: PageStyles;
  style: StyleProp<ViewStyle>;
}

export interface PageTextProps {
  rows: PageRow[];
  playingBasmalaSurah: number | null;
  renderTokens: (layout: TokenRowLayout, index: number) => ReactNode;
}

/** The page with its printed line breaks, fitted to the space that it is given. */
export function PrintedText({ rows, playingBasmalaSurah, renderTokens }: PageTextProps) {
  const screenWidth = useWindowDimensions().width;
  // On most phones the width sets the size, so the first layout is already the final one.
  const [fontSize, setFontSize] = useState(() =>
    getPageFontSize({ width: screenWidth - 2 * SIDE_MARGIN, height: Infinity }, rows.length),
  );
  const pageStyles = usePageStyles(fontSize);
  const textWidth = fontSize * getTextWidthEm(rows.length);
  const rowStyles = useMemo(
    () => rows.map((row) => getRowStyle(row, pageStyles, textWidth)),
    [rows, pageStyles, textWidth],
  );

  function fitFontSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that the navigator has detached reports an empty layout.
    if (layout.height > 0) setFontSize(getPageFontSize(layout, rows.length));
  }

  function renderRow(row: PageRow, index: number) {
    const style = rowStyles[index];
    if (row.kind === 'text') return renderTokens({ tokens: row.tokens, pageStyles, style }, index);
    return (
      <SurahHeading
        key={index}
        row={row}
        playingBasmalaSurah={playingBasmalaSurah}
        pageStyles={pageStyles}
        style={style}
      />
    );
  }

  return (
    <View testID="mushaf-page" onLayout={fitFontSize} style={styles.page}>
      <View style={[styles.rows, RTL_LAYOUT, { width: textWidth }]}>{rows.map(renderRow)}</View>
    </View>
  );
}

function getRowStyle(
  row: PageRow,
  pageStyles: PageStyles,
  textWidth: number,
): StyleProp<ViewStyle> {
  if (row.kind !== 'text') return pageStyles.printedRow;
  return [
    pageStyles.printedRow,
    row.isCentered ? pageStyles.centeredLine : pageStyles.justifiedLine,
    styles.line,
    { width: textWidth / row.scale, transform: [{ scaleX: row.scale }] },
  ];
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', marginHorizontal: SIDE_MARGIN, marginBottom: spacing.sm },
  rows: { flex: 1, justifyContent: 'center' },
  line: { alignSelf: 'center' },
});
