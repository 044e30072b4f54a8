import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NewRecording } from '../../domain/recordings';

/** Why a recording ended without the user stopping it, or could not be made. */
export type RecorderNotice =
  'limitReached' | 'interrupted' | 'storageLow' | 'diskFull' | 'captureFailed';

/** The user is noted at the start, because a session can expire before the recording is saved. */
export type StartedRecording = Omit<NewRecording, 'durationSec'> & { userId: string };
type CapturedRecording = StartedRecording & { durationSec: number; uri: string };

interface RecorderState {
  status: 'idle' | 'starting' | 'recording' | 'saving';
  isMicrophoneDenied: boolean;
  notice: RecorderNotice | null;
  started: StartedRecording | null;
  elapsedSec: number;
  /** A complete file that has no row yet. */
  unsaved: CapturedRecording | null;
  /** The latest recording since the reader opened. */
  latestRecordingId: string | null;
}

const initialState: RecorderState = {
  status: 'idle',
  isMicrophoneDenied: false,
  notice: null,
  started: null,
  elapsedSec: 0,
  unsaved: null,
  latestRecordingId: null,
};

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isMicrophoneDenied = !action.payload.isGranted;
    },
    startRequested(state) {
      state.status = 'starting';
      state.notice = null;
      state.elapsedSec = 0;
    },
    captureStarted(state, action: PayloadAction<StartedRecording>) {
      state.status = 'recording';
      state.started = action.payload;
    },
    secondElapsed(state, action: PayloadAction<number>) {
      state.elapsedSec = action.payload;
    },
    saveRequested(state) {
      state.status = 'saving';
      state.started = null;
    },
    captureCompleted(state, action: PayloadAction<CapturedRecording>) {
      state.unsaved = action.payload;
      state.latestRecordingId = action.payload.id;
    },
    recordingSaved(state) {
      state.unsaved = null;
    },
    recorderStopped(state, action: PayloadAction<RecorderNotice | null>) {
      state.status = 'idle';
      state.notice = action.payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
    recorderClosed(state) {
      state.notice = null;
      state.latestRecordingId = null;
    },
  },
});

export const recorderActions = recorderSlice.actions;
