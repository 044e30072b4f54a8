import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MushafText } from './MushafText';
import { LINE_HEIGHT_EM, RTL_LAYOUT } from './pageStyles';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import type { Mistake } from '../../../domain/entries';
import { getPageCue } from '../../../mushaf/pageCue';
import type { PageLayout } from '../../../mushaf/pageLayout';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { fontFamilies, spacing } from '../../../theme/tokens';
import type { Tool } from '../sheets/ToolSheet';
import { useSimilarWording } from '../similar/useSimilarWording';

const CUE_FONT_SIZE = 15;

interface CueBarProps {
  page: number;
  layout: PageLayout;
  mistakes: Mistake[];
  onOpenTool: (tool: Tool) => void;
}

/**
 * The page's running head: the previous page's last words, if the revision continues from them.
 * Its caption gives way to a button once a marked ayah has similar wording elsewhere.
 */
export const CueBar = memo(function CueBar({ page, layout, mistakes, onOpenTool }: CueBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cue = layout.words[0]?.isMemorized ? getPageCue(page) : undefined;
  const markedVerseKeys = [...new Set(mistakes.map((mistake) => mistake.verseKey))];
  const hasSimilarWording = useSimilarWording(markedVerseKeys).length > 0;

  const compareButton = (
    <TextButton
      icon="swap-horizontal-outline"
      label={t('reader.similar.title')}
      color="pageMistakeText"
      onPress={() => onOpenTool({ name: 'similar', verseKeys: markedVerseKeys })}
      style={styles.caption}
    />
  );
  const caption = cue && (
    <AppText
      variant="label"
      color="pageOrnament"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.caption}
    >
      {t('reader.cue', { page: page - 1 })}
    </AppText>
  );
  return (
    <View style={[styles.bar, cue !== undefined && styles.ruled, RTL_LAYOUT]}>
      <View style={styles.cueRow}>
        {cue?.isPartialVerse && (
          <AppText aria-hidden variant="label" color="pageOrnament">
            …
          </AppText>
        )}
        <MushafText testID="page-cue" style={styles.cue}>
          {cue?.text}
        </MushafText>
      </View>
      {hasSimilarWording ? compareButton : caption}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
    marginBottom: spacing.xxs,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    // The button's touch area extends over the first row.
    zIndex: 1,
  },
  ruled: { borderBottomWidth: 1, borderColor: colors.pageBannerBackground },
  cueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cue: {
    fontFamily: fontFamilies.mushaf,
    fontSize: CUE_FONT_SIZE,
    lineHeight: LINE_HEIGHT_EM * CUE_FONT_SIZE,
    color: colors.pageOrnament,
    writingDirection: 'rtl',
  },
  caption: { flexShrink: 1 },
}));
