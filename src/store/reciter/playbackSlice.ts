import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PageAudio } from './audioCache';
import type { AudioFailure } from '../../domain/reciter/AudioError';
import {
  type Cursor,
  INITIAL_CURSOR,
  NO_REPEAT,
  type PlaybackQueue,
} from '../../domain/reciter/queue';

interface PlaybackState {
  /** `paused` resumes within the ayah; `stopped` starts the ayah at `cursor` again. */
  status: 'closed' | 'loading' | 'playing' | 'paused' | 'stopped';
  /** Why playback is `stopped`, unless it finished or was cancelled. */
  failure: AudioFailure | null;
  queue: PlaybackQueue;
  cursor: Cursor;
  isBasmala: boolean;
  /** The file that the player has. */
  audio: PageAudio | null;
  /** Increases with each start and stop, so that an earlier request's result can be ignored. */
  requestNumber: number;
}

export type PlaybackProgress = Pick<PlaybackState, 'status' | 'cursor' | 'isBasmala'>;

const initialState: PlaybackState = {
  status: 'closed',
  failure: null,
  queue: { verses: [], repeat: NO_REPEAT },
  cursor: INITIAL_CURSOR,
  isBasmala: false,
  audio: null,
  requestNumber: 0,
};

export const reciterPlaybackSlice = createSlice({
  name: 'reciterPlayback',
  initialState,
  reducers: {
    verseRequested(
      state,
      { payload }: PayloadAction<Pick<PlaybackState, 'queue' | 'cursor' | 'audio'>>,
    ): PlaybackState {
      const status = payload.audio ? 'playing' : 'loading';
      return { ...initialState, ...payload, status, requestNumber: state.requestNumber + 1 };
    },
    audioLoaded(state, action: PayloadAction<PageAudio>) {
      state.audio = action.payload;
    },
    playbackProgressed(state, action: PayloadAction<Partial<PlaybackProgress>>) {
      Object.assign(state, action.payload);
    },
    playbackStopped(state, action: PayloadAction<AudioFailure | null>) {
      state.status = 'stopped';
      state.failure = action.payload;
      state.audio = null;
      state.requestNumber += 1;
    },
    queueFinished(state) {
      state.cursor = INITIAL_CURSOR;
    },
    playerClosed: (state) => ({ ...initialState, requestNumber: state.requestNumber + 1 }),
  },
});

export const {
  audioLoaded,
  playbackProgressed,
  playbackStopped,
  playerClosed,
  queueFinished,
  verseRequested,
} = reciterPlaybackSlice.actions;
