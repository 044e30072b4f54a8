import type { RootState } from '../types';

export const selectRecorder = (state: RootState) => state.recorder;
export const selectRecorderStatus = (state: RootState) => state.recorder.status;
export const selectIsRecorderActive = (state: RootState) => state.recorder.status !== 'idle';
export const selectIsMicrophoneDenied = (state: RootState) => state.recorder.isMicrophoneDenied;
export const selectRecorderNotice = (state: RootState) => state.recorder.notice;
export const selectElapsedSec = (state: RootState) => state.recorder.elapsedSec;

export const selectHasSaveFailed = (state: RootState) =>
  state.recorder.unsaved !== null && !selectIsRecorderActive(state);
