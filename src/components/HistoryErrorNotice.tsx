import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function HistoryErrorNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice variant="error" message={t('progress.readFailed')} action={action} />;
}
