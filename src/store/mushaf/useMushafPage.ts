import { useEffect } from 'react';

import { pageCacheApi } from './pageCacheApi';
import { refreshPageCache } from './refreshPageCache';
import { getBundledPage, type MushafPage } from '../../mushaf/bundledPages';
import { useAppDispatch } from '../hooks';

/** Returns the bundled page at once, and then the cached one if its `dataVersion` is higher. */
export function useMushafPage(page: number): MushafPage {
  const dispatch = useAppDispatch();
  const bundledPage = getBundledPage(page);
  const { newerPage } = pageCacheApi.useGetNewerPageQuery(
    { page, dataVersion: bundledPage.dataVersion },
    // The result is equal before and after a query that finds nothing, so that causes no render.
    { selectFromResult: ({ currentData }) => ({ newerPage: currentData ?? null }) },
  );

  useEffect(() => {
    // After a failure, the next opening of the page tries again.
    dispatch(refreshPageCache(page)).catch(() => undefined);
  }, [dispatch, page]);

  return newerPage ?? bundledPage;
}
