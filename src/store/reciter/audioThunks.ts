import { AUDIO_CACHE_DIRECTORY, cachePageAudio, type PageAudio } from './audioCache';
import { type Reciter, recitersLoaded } from './preferencesSlice';
import { selectReciter } from './selectors';
import { ApiError } from '../../api/ApiError';
import { unwrapResponse } from '../../api/unwrapResponse';
import { AudioError, type AudioFailure, getAudioFailure } from '../../domain/reciter/AudioError';
import type { AppThunk } from '../types';

export function refreshReciters(): AppThunk<Promise<Reciter[]>> {
  return async (dispatch, _getState, { api }) => {
    const { reciters } = await unwrapResponse(api.GET('/reciters')).catch((cause) => {
      const isOffline = cause instanceof ApiError && cause.code === 'network_error';
      throw new AudioError(isOffline ? 'offline' : 'serverError', { cause });
    });
    dispatch(recitersLoaded(reciters));
    return reciters;
  };
}

/** Returns the current reciter's audio for `page`. A cached page needs no request. */
export function loadPageAudio(page: number): AppThunk<Promise<PageAudio>> {
  return async (dispatch, getState, { services }) => {
    async function loadForCurrentReciter() {
      const reciter = selectReciter(getState());
      if (!reciter) throw new AudioError('noReciter');
      return cachePageAudio(services, { reciterId: reciter.id, page });
    }

    try {
      return await loadForCurrentReciter();
    } catch (error) {
      // The stored list is empty at first, and may name a reciter that the server has removed.
      const failure = getAudioFailure(error);
      if (failure !== 'noReciter' && failure !== 'pageMissing') throw error;
      await dispatch(refreshReciters());
      return loadForCurrentReciter();
    }
  };
}

interface DownloadOptions {
  /** Takes effect after the page that is downloading. */
  signal: AbortSignal;
  onProgress(cachedPageCount: number): void;
}

/** Caches `pages` in order, and returns why that failed, or `null`. */
export function downloadPages(
  pages: number[],
  { signal, onProgress }: DownloadOptions,
): AppThunk<Promise<AudioFailure | null>> {
  return async (dispatch) => {
    let cachedPageCount = 0;
    let failure: AudioFailure | null = null;
    for (const page of pages) {
      if (signal.aborted) break;
      try {
        await dispatch(loadPageAudio(page));
        cachedPageCount += 1;
        onProgress(cachedPageCount);
      } catch (error) {
        failure = getAudioFailure(error);
        if (failure !== 'pageMissing') break;
      }
    }
    return failure;
  };
}

export function clearAudioCache(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.fileStore.deleteDirectory(AUDIO_CACHE_DIRECTORY);
}
