// Runs the queue from the player's status events alone: timers and React stop on a locked phone.
import { shallowEqual } from 'react-redux';

import { evictPageAudio, type PageAudio } from './audioCache';
import { loadPageAudio } from './audioThunks';
import {
  audioLoaded,
  playbackProgressed,
  playbackStopped,
  queueFinished,
  verseRequested,
} from './playbackSlice';
import { selectPlayback, selectReciter, selectSpeed } from './selectors';
import { parseVerseKey } from '../../domain/mushaf/verseKey';
import { type AudioFailure, getAudioFailure } from '../../domain/reciter/AudioError';
import { getPlaybackStep, getStartMs } from '../../domain/reciter/playbackStep';
import type { Cursor, PlaybackQueue } from '../../domain/reciter/queue';
import { joinDetails } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { formatSurahNames } from '../../i18n/surahNames';
import type { PlayerStatus } from '../../services/player';
import { selectIsRecorderActive } from '../recorder/selectors';
import type { AppThunk } from '../types';

/** Plays `queue` from the ayah at `cursor`. A failure is stored, and never thrown. */
export function playQueue(queue: PlaybackQueue, cursor: Cursor): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { player } }) => {
    const verse = queue.verses[cursor.verseIndex];
    if (!verse || selectIsRecorderActive(getState())) return;

    let { audio } = selectPlayback(getState());
    if (audio?.page !== verse.page || audio.reciterId !== selectReciter(getState())?.id) {
      audio = null;
    }
    dispatch(verseRequested({ queue, cursor, audio }));
    const { requestNumber } = selectPlayback(getState());
    const isCurrentRequest = () => selectPlayback(getState()).requestNumber === requestNumber;

    if (!audio) {
      player.pause();
      try {
        audio = await dispatch(loadPageAudio(verse.page));
      } catch (error) {
        if (isCurrentRequest()) dispatch(stopPlayback(getAudioFailure(error)));
        return;
      }
      if (!isCurrentRequest()) return;
      dispatch(audioLoaded(audio));
      dispatch(prefetchPage(queue, verse.page + 1));
    }

    const timing = audio.timings[verse.verseKey];
    if (!timing) return dispatch(discardAudio(audio));
    player.play({
      uri: audio.uri,
      startMs: getStartMs(queue, cursor, timing),
      speed: selectSpeed(getState()),
      metadata: {
        title: formatTrackTitle(queue, verse.page),
        artist: selectReciter(getState())?.name ?? '',
      },
      onStatus(status) {
        if (isCurrentRequest()) dispatch(handlePlayerStatus(status));
      },
    });
  };
}

export function stopPlayback(failure: AudioFailure | null = null): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.player.stop();
    dispatch(playbackStopped(failure));
  };
}

function handlePlayerStatus({ state, positionMs }: PlayerStatus): AppThunk {
  return (dispatch, getState) => {
    const { status, queue, cursor, isBasmala, audio } = selectPlayback(getState());
    if (!audio) return;
    if (state === 'failed') return dispatch(discardAudio(audio));
    if (state === 'paused') return void dispatch(playbackProgressed({ status: 'paused' }));

    const step = getPlaybackStep(
      { queue, cursor, timings: audio.timings },
      { positionMs, hasFileEnded: state === 'ended' },
    );
    if (step.kind === 'finish') {
      dispatch(stopPlayback());
      dispatch(queueFinished());
    } else if (step.kind === 'seek') {
      void dispatch(playQueue(queue, step.cursor));
    } else {
      const progress = {
        status: 'playing',
        cursor: step.cursor,
        isBasmala: step.isBasmala,
      } as const;
      // Most statuses change nothing, and each action runs every mounted selector.
      if (!shallowEqual(progress, { status, cursor, isBasmala })) {
        dispatch(playbackProgressed(progress));
      }
    }
  };
}

/** Stops on audio that cannot be played, and evicts it so that a retry downloads it again. */
function discardAudio(audio: PageAudio): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(stopPlayback('unplayable'));
    evictPageAudio(services.fileStore, audio).catch(console.warn);
  };
}

/** iOS suspends a silent app in the background, so a range's next page must be ready in time. */
function prefetchPage(queue: PlaybackQueue, page: number): AppThunk {
  return (dispatch) => {
    if (!queue.verses.some((verse) => verse.page === page)) return;
    // Playback tries again when it reaches the page, and reports the failure then.
    dispatch(loadPageAudio(page)).catch(() => {});
  };
}

function formatTrackTitle(queue: PlaybackQueue, page: number): string {
  const surahNumbers = queue.verses
    .filter((verse) => verse.page === page)
    .map(({ verseKey }) => parseVerseKey(verseKey).surahNumber);
  return joinDetails(formatSurahNames([...new Set(surahNumbers)]), i18n.t('common.page', { page }));
}
