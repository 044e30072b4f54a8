import { AppText } from '../../components/AppText';
import type { LocalDate } from '../../domain/dates';
import { formatHijriDate } from '../../i18n/prayerFormats';

export function HijriDate({ date }: { date: LocalDate }) {
  return (
    <AppText variant="caption" color="textMuted">
      {formatHijriDate(date)}
    </AppText>
  );
}
