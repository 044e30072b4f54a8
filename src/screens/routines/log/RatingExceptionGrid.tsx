import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PageCells } from './PageCells';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { LiveRegion } from '../../../components/LiveRegion';
import { getStrengthChip } from '../../../components/strengthChips';
import { RATINGS } from '../../../domain/entries';
import type { RatingExceptions } from '../../../domain/pageLog';
import { formatList } from '../../../i18n/format';
import { formatPageRanges } from '../../../i18n/formatPageRanges';
import { spacing } from '../../../theme/tokens';

interface RatingExceptionGridProps {
  pages: number[];
  exceptions: RatingExceptions;
  onPressPage: (page: number) => void;
}

export function RatingExceptionGrid({ pages, exceptions, onPressPage }: RatingExceptionGridProps) {
  const { t } = useTranslation();
  const chips = RATINGS.map((rating) => ({
    rating,
    ratedPages: pages.filter((page) => exceptions[page] === rating),
  }))
    .filter(({ ratedPages }) => ratedPages.length > 0)
    .map(({ rating, ratedPages }) => getStrengthChip(rating, formatPageRanges(ratedPages)));

  return (
    <>
      <PageCells
        pages={pages}
        getPageState={(page) => exceptions[page] ?? 'none'}
        onPressPage={onPressPage}
      />
      <LiveRegion announcement={formatList(chips.map(({ label }) => label))} style={styles.summary}>
        {chips.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
        {chips.length === 0 && (
          <AppText variant="caption" color="textMuted">
            {t('routines.rating.exceptionHint')}
          </AppText>
        )}
      </LiveRegion>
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
