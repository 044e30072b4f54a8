import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TimetableRow } from './TimetableRow';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { toLocalDate } from '../../../domain/dates';
import { getNextPrayer } from '../../../domain/prayer/getNextPrayer';
import { SUBSTITUTE_LATITUDE } from '../../../domain/prayer/solarDay';
import { getTimetable, includePrayer, isSamePrayer } from '../../../domain/prayer/timetable';
import type { PrayerOptions } from '../../../domain/prayer/types';
import { formatDate, joinDetails } from '../../../i18n/format';
import { formatHijriDate } from '../../../i18n/prayerFormats';
import { spacing } from '../../../theme/tokens';
import { useCurrentTime } from '../useCurrentTime';

/** Today's times, and the next prayer even if it belongs to another day. */
export function DayTimetable({ options }: { options: PrayerOptions }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const today = toLocalDate(now);
  const { times, substitution } = getTimetable(today, options);
  const nextPrayer = getNextPrayer({ now: new Date(now), ...options });
  return (
    <Sheet style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
      <AppText role="heading" variant="caption" color="textMuted" isCentered>
        {joinDetails(formatDate(today, 'shortWeekdayDayMonth'), formatHijriDate(today))}
      </AppText>
      <View role="list" style={styles.rows}>
        {includePrayer(times, nextPrayer).map((prayer) => (
          <TimetableRow
            key={`${prayer.name}-${prayer.time.getTime()}`}
            prayer={prayer}
            now={now}
            isNext={isSamePrayer(prayer, nextPrayer)}
          />
        ))}
      </View>
      {substitution && (
        <Notice
          message={t(`prayer.substitution.${substitution}`, { latitude: SUBSTITUTE_LATITUDE })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexBasis: 'auto',
    flexShrink: 0,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  rows: { flexGrow: 1 },
});
