import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LanguagePreference } from '../../domain/language';

const initialState: { preference: LanguagePreference } = { preference: 'system' };

/** The thunks store it themselves: redux-persist reports no failed write before a restart. */
export const languageSlice = createSlice({
  name: 'language',
  initialState,
  reducers: {
    languagePreferenceChanged(state, action: PayloadAction<LanguagePreference>) {
      state.preference = action.payload;
    },
  },
  selectors: { selectLanguagePreference: (state) => state.preference },
});

export const { languagePreferenceChanged } = languageSlice.actions;
export const { selectLanguagePreference } = languageSlice.selectors;
