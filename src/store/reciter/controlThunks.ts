import { playbackProgressed, playerClosed } from './playbackSlice';
import { speedChanged } from './preferencesSlice';
import { playQueue, stopPlayback } from './queueThunks';
import { selectPlayback, selectPlaybackStatus, selectRecitedVerses } from './selectors';
import { createRange } from '../../domain/createRange';
import {
  INITIAL_CURSOR,
  moveCursor,
  NO_REPEAT,
  type PlaybackQueue,
  type Repeat,
  skipToNextVerse,
  skipToPreviousVerse,
} from '../../domain/reciter/queue';
import { isVerseInRange } from '../../domain/reciter/verseRange';
import { changeSetting } from '../settings/thunks';
import type { AppThunk, RootState } from '../types';

/** Starts `page` if the player is closed, and otherwise continues its queue. */
export function playReciter(page: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { status, queue, cursor } = selectPlayback(getState());
    if (status === 'closed') await dispatch(playWithRepeat(page, NO_REPEAT));
    if (status === 'stopped') await dispatch(playQueue(queue, cursor));
    if (status === 'paused') services.player.resume();
  };
}

export function pauseReciter(): AppThunk {
  return (dispatch, getState, { services }) => {
    const status = selectPlaybackStatus(getState());
    if (status === 'loading') dispatch(stopPlayback());
    if (status === 'playing') {
      services.player.pause();
      dispatch(playbackProgressed({ status: 'paused' }));
    }
  };
}

export function closePlayer(): AppThunk {
  return (dispatch, getState, { services }) => {
    if (selectPlaybackStatus(getState()) === 'closed') return;
    services.player.stop();
    dispatch(playerClosed());
  };
}

/** A page or a range starts at its first ayah. Repeating each ayah starts at the current one. */
export function playWithRepeat(page: number, repeat: Repeat): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const current = selectPlayback(getState());
    const currentVerseKey = current.queue.verses[current.cursor.verseIndex]?.verseKey;
    const queue = buildQueue(getState(), page, repeat);
    const verseIndex = repeat.scope === 'ayah' ? findVerseIndex(queue, currentVerseKey) : null;
    return dispatch(playQueue(queue, { ...INITIAL_CURSOR, verseIndex: verseIndex ?? 0 }));
  };
}

/** Plays from an ayah of `page`. One outside the current range ends that range. */
export function playFromVerse(page: number, verseKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let { queue, cursor } = selectPlayback(getState());
    if (findVerseIndex(queue, verseKey) === null) {
      queue = buildQueue(getState(), page, NO_REPEAT);
      cursor = INITIAL_CURSOR;
    }
    const verseIndex = findVerseIndex(queue, verseKey);
    if (verseIndex === null) return;
    await dispatch(playQueue(queue, moveCursor(queue, cursor, verseIndex)));
  };
}

export function playNextVerse(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { queue, cursor } = selectPlayback(getState());
    const next = skipToNextVerse(queue, cursor);
    if (next) await dispatch(playQueue(queue, next));
  };
}

export function playPreviousVerse(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { queue, cursor } = selectPlayback(getState());
    return dispatch(playQueue(queue, skipToPreviousVerse(queue, cursor)));
  };
}

export function changeSpeed(speed: number): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.player.setSpeed(speed);
    dispatch(speedChanged(speed));
  };
}

/** Saves the choice. An open player continues from the same ayah with the new reciter. */
export function changeReciter(reciterId: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(changeSetting('reciterId', reciterId));
    const { status, queue, cursor } = selectPlayback(getState());
    if (status !== 'closed') void dispatch(playQueue(queue, cursor));
  };
}

function buildQueue(state: RootState, page: number, repeat: Repeat): PlaybackQueue {
  if (repeat.scope !== 'range') return { repeat, verses: selectRecitedVerses(state, page) };
  const verses = createRange(repeat.range.first.page, repeat.range.last.page)
    .flatMap((rangePage) => selectRecitedVerses(state, rangePage))
    .filter((verse) => isVerseInRange(verse, repeat.range));
  return { repeat, verses };
}

function findVerseIndex(queue: PlaybackQueue, verseKey: string | undefined): number | null {
  const index = queue.verses.findIndex((verse) => verse.verseKey === verseKey);
  return index === -1 ? null : index;
}
