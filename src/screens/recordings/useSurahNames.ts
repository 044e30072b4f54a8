import { formatSurahNames } from '../../i18n/surahNames';
import { useAppSelector } from '../../store/hooks';
import { selectRevisedSurahNumbers } from '../../store/reader/selectors';

export function useSurahNames(page: number): string {
  return useAppSelector((state) => formatSurahNames(selectRevisedSurahNumbers(state, page)));
}
