import { i18n } from './i18n';

/** Formats in decimal units, as the phone's storage settings do: `480 kB`, `12.4 MB`. */
export function formatByteSize(byteCount: number): string {
  if (byteCount === 0) return i18n.t('reciter.storage.empty');
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return i18n.t('reciter.storage.kilobytes', { size: kilobytes });
  const megabytes = roundToTenth(byteCount / 1e6);
  if (megabytes < 1000) return i18n.t('reciter.storage.megabytes', { size: megabytes });
  return i18n.t('reciter.storage.gigabytes', { size: roundToTenth(byteCount / 1e9) });
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}
