import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { getQuota } from '../domain/schedule/quota';
import { suggestCycleDays } from '../domain/schedule/suggestCycleDays';

interface CycleSuggestionProps {
  pageCount: number;
  cycleDays: number;
  onAccept: (cycleDays: number) => void;
}

/** Offers a longer cycle if the daily amount is heavy; otherwise renders nothing. */
export function CycleSuggestion({ pageCount, cycleDays, onAccept }: CycleSuggestionProps) {
  const { t } = useTranslation();
  const suggestedDays = suggestCycleDays(pageCount, cycleDays);
  if (suggestedDays === null) return null;
  return (
    <Notice
      message={t('cycle.heavyQuota', { count: getQuota(pageCount, cycleDays) })}
      action={{
        label: t('cycle.useSuggestion', { count: suggestedDays }),
        onPress: () => onAccept(suggestedDays),
      }}
    />
  );
}
