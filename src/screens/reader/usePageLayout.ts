import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { buildPageLayout } from '../../mushaf/pageLayout';
import { useAppSelector } from '../../store/hooks';
import { useMushafPage } from '../../store/mushaf/useMushafPage';
import { selectRevisedSurahNumbers } from '../../store/reader/selectors';

export function usePageLayout(page: number) {
  const mushafPage = useMushafPage(page);
  const surahNumbers = useAppSelector(
    (state) => selectRevisedSurahNumbers(state, page),
    shallowEqual,
  );
  const layout = useMemo(
    () => buildPageLayout(mushafPage, surahNumbers),
    [mushafPage, surahNumbers],
  );
  return { layout, surahNumbers };
}
