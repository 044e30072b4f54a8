import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { backupRetryRequested, remoteFileDeleted, uploadRefused } from './events';
import type { UploadRefusal } from '../../sync/backUpRecordings';
import { signedIn } from '../session/slice';

/** A refused file is not sent again until the user asks, space is freed or the app restarts. */
const initialState: { refusalsByRecordingId: Record<string, UploadRefusal> } = {
  refusalsByRecordingId: {},
};

export const backupSlice = createSlice({
  name: 'backup',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(uploadRefused, (state, { payload: { recordingId, refusal } }) => {
        state.refusalsByRecordingId[recordingId] = refusal;
      })
      .addMatcher(isAnyOf(backupRetryRequested, remoteFileDeleted, signedIn), () => initialState);
  },
  selectors: { selectUploadRefusals: (state) => state.refusalsByRecordingId },
});

export const { selectUploadRefusals } = backupSlice.selectors;
