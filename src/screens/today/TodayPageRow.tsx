import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { ChipProps } from '../../components/Chip';
import { PageRow } from '../../components/PageRow';
import { getRatingChip, getStrengthChip } from '../../components/strengthChips';
import type { PageCard } from '../../domain/schedule/pageCards';
import { useRootNavigation } from '../../navigation/routes';

export const TodayPageRow = memo(function TodayPageRow({
  page,
  surahNumbers,
  status,
  isExtra,
}: PageCard) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <PageRow
      page={page}
      surahNumbers={surahNumbers}
      status={getStatusChip(status, t)}
      detail={isExtra ? t('today.status.extra') : undefined}
      isDone={status.kind === 'revised'}
      onPress={() => navigation.navigate('Reader', { page })}
    />
  );
}, areCardsEqual);

/** Each new entry rebuilds every card, so cards are compared by value. */
function areCardsEqual(first: PageCard, second: PageCard): boolean {
  return (
    first.page === second.page &&
    first.isExtra === second.isExtra &&
    shallowEqual(first.surahNumbers, second.surahNumbers) &&
    shallowEqual(first.status, second.status)
  );
}

function getStatusChip(status: PageCard['status'], t: TFunction): ChipProps {
  switch (status.kind) {
    case 'revised':
      return getRatingChip(status.rating);
    case 'weak':
      return getStrengthChip('weak', t('common.daysAgo', { count: status.ageDays }));
    case 'carried':
      return { label: t('today.status.carried'), color: 'text', icon: 'time-outline' };
    case 'due':
      return { label: t('today.status.due') };
  }
}
