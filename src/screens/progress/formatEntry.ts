import type { RevisionEntry } from '../../domain/entries';
import { formatDuration, formatInstant, joinDetails } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

/** Formats as `06:41 · 1 min 38 s · 2 mistakes`, or `Not timed` for a logged page. */
export function formatEntryDetails(
  { startedAt, durationSec, mistakes }: RevisionEntry,
  formatSeconds = formatDuration,
): string {
  return joinDetails(
    durationSec === 0
      ? i18n.t('progress.untimed')
      : i18n.t('formats.withDuration', {
          text: formatInstant(startedAt, 'time'),
          duration: formatSeconds(durationSec),
        }),
    mistakes.length > 0 && i18n.t('progress.mistakeCount', { count: mistakes.length }),
  );
}

/** Rounds a total of a minute or more to whole minutes. Returns `null` for 0. */
export function formatTotalDuration(durationSec: number): string | null {
  if (durationSec === 0) return null;
  return formatDuration(durationSec < 60 ? durationSec : Math.round(durationSec / 60) * 60);
}
