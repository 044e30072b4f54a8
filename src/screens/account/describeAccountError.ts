import { ApiError, NETWORK_ERROR_CODE } from '../../api/ApiError';
import { formatDuration } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

/** Returns the message for a failed sign-in step or account action. */
export function describeAccountError(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.saveFailed');
  switch (error.code) {
    case NETWORK_ERROR_CODE:
      return i18n.t('account.errors.network');
    // The address is the only field that the server validates more strictly than the app.
    case 'invalid_request':
      return i18n.t('account.errors.invalidEmail');
    case 'code_incorrect':
      return i18n.t('account.errors.incorrectCode');
    case 'code_expired':
      return i18n.t('account.errors.expiredCode');
    case 'too_many_attempts':
      return i18n.t('account.errors.tooManyAttempts');
    case 'too_many_requests': {
      const minutes = Math.ceil((error.retryAfterSec ?? 1) / 60);
      return i18n.t('account.errors.tooManyRequests', { duration: formatDuration(minutes * 60) });
    }
    default:
      return i18n.t('account.errors.server');
  }
}
