import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RTL_LAYOUT, usePageStyles } from './pageStyles';
import type { PageTextProps } from './PrintedText';
import { SurahHeading } from './SurahHeading';
import { joinTextRows } from '../../../mushaf/pageLayout';
import { spacing } from '../../../theme/tokens';

/** The largest size at which the basmala fits one line of the narrowest phone. */
const MAX_HEADING_FONT_SIZE = 30;

/** The page's words at `fontSize`, wrapped to the width of the screen. */
export function ReflowedText({
  rows,
  playingBasmalaSurah,
  renderTokens,
  fontSize,
}: PageTextProps & { fontSize: number }) {
  const pageStyles = usePageStyles(fontSize);
  const headingStyles = usePageStyles(Math.min(fontSize, MAX_HEADING_FONT_SIZE));
  const joinedRows = useMemo(() => joinTextRows(rows), [rows]);
  return (
    <View testID="mushaf-page" style={[styles.page, RTL_LAYOUT]}>
      {joinedRows.map((row, index) =>
        row.kind === 'text' ? (
          renderTokens({ tokens: row.tokens, pageStyles, style: pageStyles.paragraph }, index)
        ) : (
          <SurahHeading
            key={index}
            row={row}
            playingBasmalaSurah={playingBasmalaSurah}
            pageStyles={headingStyles}
            style={headingStyles.reflowedHeading}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
