import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { toLocalDate } from '../../../domain/dates';
import type { PrayerTime } from '../../../domain/prayer/types';
import { prayer as arabicStrings } from '../../../i18n/ar/prayer';
import { isArabic } from '../../../i18n/i18n';
import { formatCountdown, formatPrayerTime } from '../../../i18n/prayerFormats';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { useIsCompact } from '../../../theme/useIsCompact';

interface TimetableRowProps {
  prayer: PrayerTime;
  now: number;
  isNext: boolean;
}

export function TimetableRow({ prayer, now, isNext }: TimetableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasArabicName = !useIsCompact() && !isArabic();
  const color = prayer.time.getTime() <= now ? 'textMuted' : 'text';
  const date = toLocalDate(prayer.time);
  const today = toLocalDate(now);
  return (
    <View accessible role="listitem" style={[styles.row, isNext && styles.nextRow]}>
      <View style={styles.name}>
        <AppText variant="bodyBold" color={color}>
          {t(`prayer.names.${prayer.name}`)}
        </AppText>
        {isNext && <Chip label={formatCountdown(prayer.time, now)} color="accent" />}
      </View>
      {hasArabicName && (
        <AppText aria-hidden variant="arabicName" color={color}>
          {arabicStrings.names[prayer.name]}
        </AppText>
      )}
      <View style={styles.time}>
        <AppText variant="bodyBold" color={color}>
          {formatPrayerTime(prayer)}
        </AppText>
        {date !== today && (
          <AppText variant="label" color="textMuted">
            {t(date > today ? 'prayer.tomorrow' : 'prayer.yesterday')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  nextRow: { backgroundColor: colors.cardBackground },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // Fits a 12-hour time, so that the Arabic names stay in one column.
  time: { minWidth: 84, alignItems: 'flex-end' },
}));
