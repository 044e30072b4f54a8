import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { planCleared } from '../plan/events';

const initialState = { text: '' };

/** The text in the composer. It is persisted, and dropped when its user leaves the device. */
export const coachDraftSlice = createSlice({
  name: 'coachDraft',
  initialState,
  reducers: {
    draftChanged: (_state, action: PayloadAction<string>) => ({ text: action.payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(planCleared, () => initialState);
  },
  selectors: { selectDraft: (state) => state.text },
});

export const { draftChanged } = coachDraftSlice.actions;
export const { selectDraft } = coachDraftSlice.selectors;
