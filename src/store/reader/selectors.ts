import { getPagePortion } from '../../mushaf/pageIndex';
import { selectMemorizedPage } from '../plan/selectors';
import type { RootState } from '../types';

/** The surahs to revise on `page`: the marked ones, or all if the page is no longer marked. */
export const selectRevisedSurahNumbers = (state: RootState, page: number) =>
  (selectMemorizedPage(state, page) ?? getPagePortion(page)).surahNumbers;
