import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '../../domain/settings';
import { planChanged, planCleared, planLoaded, settingsChanged } from '../plan/events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(planCleared, () => DEFAULT_SETTINGS)
      .addCase(settingsChanged, (settings, { payload: changes }) => ({ ...settings, ...changes }))
      .addMatcher(isAnyOf(planLoaded, planChanged), (_settings, { payload }) => payload.settings);
  },
});
