import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageRow } from '../../components/PageRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { getStrengthChip } from '../../components/strengthChips';
import { countDaysBetween } from '../../domain/dates';
import type { MemorizedPage } from '../../domain/memorizedPages';
import { searchPages } from '../../mushaf/searchPages';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectMemorizedPages, selectTodayDate } from '../../store/plan/selectors';

export function ExtraPageScreen({ navigation }: RootScreenProps<'ExtraPage'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useAppSelector(selectTodayDate);
  const memorizedPages = useAppSelector(selectMemorizedPages);
  const [query, setQuery] = useState('');

  function renderPage({ page, surahNumbers, strength, lastRevisedDate }: MemorizedPage) {
    const age = lastRevisedDate
      ? t('common.daysAgo', { count: countDaysBetween(lastRevisedDate, today) })
      : undefined;
    return (
      <PageRow
        page={page}
        surahNumbers={surahNumbers}
        status={getStrengthChip(strength, age)}
        onPress={() => navigation.replace('Reader', { page })}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={t('today.extraPage.title')}
        subtitle={t('today.extraPage.subtitle')}
        onBack={navigation.goBack}
      />
      <Sheet>
        <SearchableList
          query={query}
          onChangeQuery={setQuery}
          results={searchPages(memorizedPages, query)}
          renderResult={renderPage}
          texts={t('today.extraPage.search', { returnObjects: true })}
          bottomInset={insets.bottom}
        />
      </Sheet>
    </Screen>
  );
}
