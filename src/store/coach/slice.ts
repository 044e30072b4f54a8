import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReplyRequest } from '../../domain/coach/threadStatus';
import { connectivityChanged } from '../connectivity/slice';
import { planCleared } from '../plan/events';

const initialState: { request: ReplyRequest | null } = { request: null };

export const coachSlice = createSlice({
  name: 'coach',
  initialState,
  reducers: {
    replyRequested(state, { payload }: PayloadAction<{ questionId: string }>) {
      state.request = { ...payload, failure: null };
    },
    replyFailed(state, { payload }: PayloadAction<ReplyRequest>) {
      if (state.request?.questionId === payload.questionId) state.request = payload;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(planCleared, () => initialState)
      .addCase(connectivityChanged, (state) => {
        if (state.request?.failure?.kind === 'connectionFailed') state.request = null;
      });
  },
});

export const { replyFailed, replyRequested } = coachSlice.actions;
