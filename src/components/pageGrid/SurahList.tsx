import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PortionRow } from './PortionRow';
import type { MarkedPage } from '../../domain/memorizedPages';
import { getSelectionState, type PageSelection } from '../../domain/mushaf/selection';
import { formatSecondarySurahName, formatSurahName } from '../../i18n/surahNames';
import { getSurah, getSurahPortions } from '../../mushaf/pageIndex';
import { searchSurahs } from '../../mushaf/searchSurahs';
import { SearchableList } from '../SearchableList';

interface SurahListProps {
  selection: PageSelection;
  onToggle: (portions: MarkedPage[]) => void;
}

export function SurahList({ selection, onToggle }: SurahListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderSurah(surahNumber: number) {
    const { firstPage, lastPage } = getSurah(surahNumber);
    const portions = getSurahPortions(surahNumber);
    return (
      <PortionRow
        number={surahNumber}
        title={formatSurahName(surahNumber)}
        subtitle={
          firstPage === lastPage
            ? t('common.page', { page: firstPage })
            : t('pageGrid.pageRange', { firstPage, lastPage })
        }
        arabicName={formatSecondarySurahName(surahNumber)}
        state={getSelectionState(selection, portions)}
        onToggle={() => onToggle(portions)}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      onChangeQuery={setQuery}
      results={searchSurahs(query)}
      renderResult={renderSurah}
      texts={t('pageGrid.search', { returnObjects: true })}
    />
  );
}
