import { getPagePortion } from '../../mushaf/pageIndex';
import { selectMemorizedPage, selectNextPage, selectRemainingPages } from '../plan/selectors';
import type { RootState } from '../types';

/** The surahs to revise on `page`: the marked ones, or all if the page is no longer marked. */
export const selectRevisedSurahNumbers = (state: RootState, page: number) =>
  (selectMemorizedPage(state, page) ?? getPagePortion(page)).surahNumbers;

/** The page that follows `page` in the Mushaf if it is due today, or else the day's next page. */
export const selectPageAfter = (state: RootState, page: number) =>
  selectRemainingPages(state).includes(page + 1) ? page + 1 : selectNextPage(state);
