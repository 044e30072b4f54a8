import { findNewerPage, type PageVersion } from '../../db/repositories/pageCache';
import type { MushafPage } from '../../mushaf/bundledPages';
import { queryApi } from '../queryApi';
import type { AppThunk } from '../types';

function readNewerPage(version: PageVersion): AppThunk<Promise<MushafPage | null>> {
  return (_dispatch, _getState, { database }) => database.read((db) => findNewerPage(db, version));
}

export const pageCacheApi = queryApi
  .enhanceEndpoints({ addTagTypes: ['PageCache'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNewerPage: build.query<MushafPage | null, PageVersion>({
        query: readNewerPage,
        providesTags: (_result, _error, { page }) => [{ type: 'PageCache', id: page }],
      }),
    }),
  });
