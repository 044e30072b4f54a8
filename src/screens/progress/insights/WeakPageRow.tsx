import { useTranslation } from 'react-i18next';

import { PageRow } from '../../../components/PageRow';
import { getStrengthChip } from '../../../components/strengthChips';
import type { MemorizedPage } from '../../../domain/memorizedPages';
import { getAgeDays } from '../../../domain/schedule/queue';
import { useRootNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectRemainingPages, selectTodayDate } from '../../../store/plan/selectors';

export function WeakPageRow({ weakPage }: { weakPage: MemorizedPage }) {
  const { page, surahNumbers } = weakPage;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useAppSelector(selectTodayDate);
  const isDueToday = useAppSelector(selectRemainingPages).includes(page);
  const detail = isDueToday
    ? t('progress.insights.dueToday')
    : t('common.daysAgo', { count: getAgeDays(weakPage, today) });
  return (
    <PageRow
      page={page}
      surahNumbers={surahNumbers}
      status={getStrengthChip('weak', detail)}
      onPress={() => navigation.navigate('Reader', { page })}
    />
  );
}
