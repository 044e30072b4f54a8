import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { joinDetails } from '../../../i18n/format';
import { formatVerse } from '../../../i18n/formatVerse';
import { useMushafPage } from '../../../store/mushaf/useMushafPage';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/tokens';
import { MushafText } from '../page/MushafText';
import { getWordBox, RTL_LAYOUT, usePageStyles } from '../page/pageStyles';

const FONT_SIZE = 22;

interface AyahCardProps {
  page: number;
  verseKey: string;
  differingWordIndices: number[];
}

export function AyahCard({ page, verseKey, differingWordIndices }: AyahCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageStyles = usePageStyles(FONT_SIZE);
  const verse = useMushafPage(page).verses.find((pageVerse) => pageVerse.verseKey === verseKey);
  return (
    <View testID={`ayah-card-${verseKey}`} style={styles.card}>
      <AppText variant="captionBold" color="pageOrnament">
        {joinDetails(formatVerse(verseKey), t('common.page', { page }))}
      </AppText>
      <View style={[pageStyles.paragraph, styles.words, RTL_LAYOUT]}>
        {verse?.text.split(' ').map((word, wordIndex) => {
          const isDiffering = differingWordIndices.includes(wordIndex);
          const box = getWordBox(word, pageStyles);
          return (
            <MushafText
              key={wordIndex}
              aria-label={isDiffering ? t('reader.similar.differingWord', { word }) : undefined}
              spaceCount={box.spaceCount}
              style={[box.style, isDiffering && pageStyles.mistake]}
            >
              {word}
            </MushafText>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.pagePlaceholder,
    backgroundColor: colors.pageBackground,
  },
  words: { justifyContent: 'flex-start', rowGap: spacing.xxs },
}));
