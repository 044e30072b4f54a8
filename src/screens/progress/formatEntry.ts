import type { RevisionEntry } from '../../domain/entries';
import { formatDuration, formatElapsedTime, formatInstant, joinDetails } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

/** Formats as `06:41 · 1:38 · 2 mistakes`. A page logged without the reader has none of these. */
export function formatEntryDetails({ startedAt, durationSec, mistakes }: RevisionEntry): string {
  return joinDetails(
    durationSec === 0
      ? i18n.t('progress.untimed')
      : i18n.t('formats.withDuration', {
          text: formatInstant(startedAt, 'time'),
          duration: formatElapsedTime(durationSec),
        }),
    mistakes.length > 0 && i18n.t('progress.mistakeCount', { count: mistakes.length }),
  );
}

/** Rounds a total of a minute or more to whole minutes. Returns `null` for 0. */
export function formatTotalDuration(durationSec: number): string | null {
  if (durationSec === 0) return null;
  return formatDuration(durationSec < 60 ? durationSec : Math.round(durationSec / 60) * 60);
}
