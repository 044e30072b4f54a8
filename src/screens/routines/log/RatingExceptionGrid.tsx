import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageCells } from './PageCells';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { getStrengthChip } from '../../../components/strengthChips';
import { RATINGS } from '../../../domain/entries';
import type { RatingExceptions } from '../../../domain/pageLog';
import { formatPageRanges } from '../../../i18n/formatPageRanges';
import { spacing } from '../../../theme/tokens';

interface RatingExceptionGridProps {
  pages: number[];
  exceptions: RatingExceptions;
  onPressPage: (page: number) => void;
}

export function RatingExceptionGrid({ pages, exceptions, onPressPage }: RatingExceptionGridProps) {
  const { t } = useTranslation();
  const groups = RATINGS.map((rating) => ({
    rating,
    ratedPages: pages.filter((page) => exceptions[page] === rating),
  })).filter(({ ratedPages }) => ratedPages.length > 0);

  return (
    <>
      <PageCells
        pages={pages}
        getPageState={(page) => exceptions[page] ?? 'none'}
        onPressPage={onPressPage}
      />
      <View aria-live="polite" style={styles.summary}>
        {groups.map(({ rating, ratedPages }) => (
          <Chip key={rating} {...getStrengthChip(rating, formatPageRanges(ratedPages))} />
        ))}
        {groups.length === 0 && (
          <AppText variant="caption" color="textMuted">
            {t('routines.rating.exceptionHint')}
          </AppText>
        )}
      </View>
      <AppText role="heading" variant="bodyBold">
        {t('routines.rating.otherPages')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the cells above in place between taps.
  summary: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
