import { formatSurahNames } from '../../i18n/surahNames';
import { getPagePortion } from '../../mushaf/pageIndex';
import { useAppSelector } from '../../store/hooks';
import { selectMemorizedPage } from '../../store/plan/selectors';

/** Names the memorized surahs of `page`, or all of them if it is no longer memorized. */
export function useSurahNames(page: number): string {
  const memorizedPage = useAppSelector((state) => selectMemorizedPage(state, page));
  return formatSurahNames((memorizedPage ?? getPagePortion(page)).surahNumbers);
}
