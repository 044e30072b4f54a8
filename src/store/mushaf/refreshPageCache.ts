import { pageCacheApi } from './pageCacheApi';
import { unwrapResponse } from '../../api/unwrapResponse';
import { findFetchedAt, findNewerPage, saveCachedPage } from '../../db/repositories/pageCache';
import { selectIsOnline } from '../connectivity/slice';
import { selectIsSignedIn } from '../session/selectors';
import type { AppThunk } from '../types';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Fetches the server's copy of `page` for a signed-in user, at most every 30 days. */
export function refreshPageCache(page: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, database, services }) => {
    if (!selectIsSignedIn(getState()) || !selectIsOnline(getState())) return;
    const now = services.clock.now();
    const fetchedAt = await database.read((db) => findFetchedAt(db, page));
    // The age is negative if the clock was wrong at the last fetch.
    if (fetchedAt !== null && Math.abs(now - fetchedAt) < MAX_AGE_MS) return;

    const serverPage = await unwrapResponse(
      api.GET('/pages/{page}', { params: { path: { page } } }),
    );
    await database.transaction(async (db) => {
      const latestPage = (await findNewerPage(db, serverPage)) ?? serverPage;
      await saveCachedPage(db, latestPage, now);
    });
    dispatch(pageCacheApi.util.invalidateTags([{ type: 'PageCache', id: page }]));
  };
}
