import { showToast } from '../../components/toast';
import { i18n } from '../../i18n/i18n';

export function showSaveFailure(): void {
  showToast({ variant: 'error', message: i18n.t('common.saveFailed') });
}
