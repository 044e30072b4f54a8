import { AUDIO_CACHE_DIRECTORY, isPageAudioCached } from './audioCache';
import { refreshReciters } from './audioThunks';
import type { Reciter } from './preferencesSlice';
import { RECORDINGS_DIRECTORY } from '../../domain/recordings';
import { queryApi, serverQueryApi } from '../queryApi';
import type { AppThunk } from '../types';

interface AudioStorageQuery {
  reciterId: number | null;
  pages: number[];
}

interface AudioStorage {
  cacheBytes: number;
  recordingBytes: number;
  /** How many of the query's pages are cached for its reciter. */
  cachedPageCount: number;
}

function measureAudioStorage({
  reciterId,
  pages,
}: AudioStorageQuery): AppThunk<Promise<AudioStorage>> {
  return async (_dispatch, _getState, { services: { fileStore } }) => {
    const keys = reciterId === null ? [] : pages.map((page) => ({ reciterId, page }));
    const cacheHits = await Promise.all(keys.map((key) => isPageAudioCached(fileStore, key)));
    return {
      cacheBytes: await fileStore.getDirectorySize(AUDIO_CACHE_DIRECTORY),
      recordingBytes: await fileStore.getDirectorySize(RECORDINGS_DIRECTORY),
      cachedPageCount: cacheHits.filter(Boolean).length,
    };
  };
}

export const { useGetAudioStorageQuery } = queryApi.injectEndpoints({
  endpoints: (build) => ({
    getAudioStorage: build.query<AudioStorage, AudioStorageQuery>({ query: measureAudioStorage }),
  }),
});

export const { useListRecitersQuery } = serverQueryApi.injectEndpoints({
  endpoints: (build) => ({
    listReciters: build.query<Reciter[], void>({ query: refreshReciters }),
  }),
});
