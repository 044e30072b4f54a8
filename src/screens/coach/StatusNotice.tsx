import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { ThreadStatus } from '../../domain/coach/threadStatus';
import { formatInstant } from '../../i18n/format';

interface StatusNoticeProps {
  status: ThreadStatus;
  onRetry: () => void;
}

/** Says why a question cannot be sent, and offers a retry where one can succeed. */
export function StatusNotice({ status, onRetry }: StatusNoticeProps) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry };
  switch (status.kind) {
    case 'ready':
    case 'waiting':
      return null;
    case 'offline':
    case 'connectionFailed':
      return (
        <Notice
          icon="cloud-offline-outline"
          message={t('coach.status.needsConnection')}
          action={status.kind === 'offline' ? undefined : retry}
        />
      );
    case 'unanswered':
      return <Notice message={t('coach.status.unanswered')} action={retry} />;
    case 'rateLimited': {
      const retryTime = roundToNearestMinutes(status.retryAt, { roundingMethod: 'ceil' });
      const message = t('coach.status.rateLimited', { time: formatInstant(retryTime, 'time') });
      return <Notice icon="hourglass-outline" message={message} action={retry} />;
    }
    case 'notConfigured':
      return <Notice message={t('coach.status.notConfigured')} action={retry} />;
    case 'questionTooLong':
      return <Notice message={t('coach.status.questionTooLong')} />;
    case 'saveFailed':
      return <Notice variant="error" message={t('common.saveFailed')} action={retry} />;
  }
}
