import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { HistoryErrorNotice } from '../../components/HistoryErrorNotice';
import { ListRowContent } from '../../components/list/ListRowContent';
import { ListSection } from '../../components/list/ListSection';
import { getStrengthChip } from '../../components/strengthChips';
import { TextButton } from '../../components/TextButton';
import { formatDate } from '../../i18n/format';
import { useGetPageHistoryQuery } from '../../store/progress/queries';
import { formatEntryDetails } from '../progress/formatEntry';

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

/** Renders nothing while `page` has no entry. */
export function PageHistoryList({ page }: { page: number }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(INITIAL_ENTRY_COUNT);
  const { data: history, isError, refetch } = useGetPageHistoryQuery({ page, limit });

  if (isError) return <HistoryErrorNotice onRetry={refetch} />;
  if (!history || history.entries.length === 0) return null;

  return (
    <ListSection title={t('memorized.page.history')}>
      {history.entries.map((entry) => (
        <View key={entry.id} accessible>
          <ListRowContent
            label={formatDate(entry.date, 'dayMonthYear')}
            description={formatEntryDetails(entry)}
          >
            <Chip {...getStrengthChip(entry.rating)} />
          </ListRowContent>
        </View>
      ))}
      {history.hasMore && (
        <>
          <Divider />
          <TextButton
            label={t('memorized.page.showMore')}
            onPress={() => setLimit(limit + ENTRY_COUNT_STEP)}
          />
        </>
      )}
    </ListSection>
  );
}
