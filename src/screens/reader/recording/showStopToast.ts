import { showToast } from '../../../components/toast';
import { i18n } from '../../../i18n/i18n';
import type { StopResult } from '../../../store/recorder/stopThunks';

const VARIANTS = {
  saved: 'success',
  tooShort: 'info',
  captureFailed: 'error',
  saveFailed: 'error',
} as const;

export function showStopToast({ outcome }: StopResult): void {
  if (outcome === null) return;
  showToast({ variant: VARIANTS[outcome], message: i18n.t(`recordings.outcome.${outcome}`) });
}
