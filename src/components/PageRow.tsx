import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Chip, type ChipProps } from './Chip';
import { StarBadge } from './StarBadge';
import { Touchable } from './Touchable';
import { formatList } from '../i18n/format';
import { formatSecondarySurahName, formatSurahName, formatSurahNames } from '../i18n/surahNames';
import { getPagePortion } from '../mushaf/pageIndex';
import { sizes, spacing } from '../theme/tokens';

interface PageRowProps {
  page: number;
  /** The surahs to name. The default is every surah on the page. */
  surahNumbers?: readonly number[];
  /** A line between the names and the status chip. */
  description?: string;
  status: ChipProps;
  /** Text after the status chip. */
  detail?: string;
  /** Replaces the Arabic name at the end edge. Screen readers get `label`. */
  accessory?: { element: ReactNode; label: string };
  isDone?: boolean;
  onPress: () => void;
}

export function PageRow({
  page,
  surahNumbers = getPagePortion(page).surahNumbers,
  description,
  status,
  detail,
  accessory,
  isDone,
  onPress,
}: PageRowProps) {
  const { t } = useTranslation();
  const surahNames = formatSurahNames(surahNumbers);
  const lastSurahNumber = surahNumbers.at(-1);
  const arabicName =
    lastSurahNumber === undefined ? undefined : formatSecondarySurahName(lastSurahNumber);
  const labelParts = [
    t('common.page', { page }),
    surahNames,
    description,
    accessory?.label,
    status.label,
    detail,
  ].filter((part) => part !== undefined);
  return (
    <Touchable
      aria-label={formatList(labelParts)}
      onPress={() => onPress()}
      style={[styles.row, description !== undefined && styles.tallRow]}
    >
      <StarBadge value={page} isFilled={isDone} />
      <View style={styles.texts}>
        {/* One node per name, so that a line breaks between names and not at a hyphen. */}
        <View style={styles.names}>
          {surahNumbers.map((surahNumber) => (
            <AppText key={surahNumber} variant="bodyBold">
              {formatSurahName(surahNumber)}
              {surahNumber !== lastSurahNumber && t('formats.listSeparator')}
            </AppText>
          ))}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
        <View style={styles.status}>
          <Chip {...status} />
          {detail !== undefined && (
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {accessory?.element}
      {!accessory && arabicName !== undefined && (
        <AppText variant="arabicName" allowFontScaling={false}>
          {arabicName}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  tallRow: { paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  names: { flexDirection: 'row', flexWrap: 'wrap' },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
