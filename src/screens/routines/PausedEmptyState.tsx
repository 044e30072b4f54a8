import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { formatPageRanges } from '../../i18n/formatPageRanges';
import { useAppSelector } from '../../store/hooks';
import { selectResumePages } from '../../store/plan/routineSelectors';
import { useIsCompact } from '../../theme/useIsCompact';

/** Replaces Today's list on a paused date with no entry. */
export function PausedEmptyState() {
  const { t } = useTranslation();
  const pages = useAppSelector(selectResumePages);
  const isCompact = useIsCompact();
  return (
    <EmptyState
      icon={isCompact ? undefined : 'bookmark-outline'}
      title={t('routines.pause.emptyTitle')}
      message={t('routines.pause.emptyMessage', {
        count: pages.length,
        pages: formatPageRanges(pages),
      })}
    />
  );
}
