import { combineSlices } from '@reduxjs/toolkit';

import { appearanceSlice } from './appearance/slice';
import { backupSlice } from './backup/slice';
import { coachDraftSlice } from './coach/draftSlice';
import { coachSlice } from './coach/slice';
import { connectivitySlice } from './connectivity/slice';
import { languageSlice } from './language/slice';
import { locationSlice } from './location/slice';
import { planSlice } from './plan/slice';
import { queryApi, serverQueryApi } from './queryApi';
import { readerSlice } from './reader/slice';
import { reciterPlaybackSlice } from './reciter/playbackSlice';
import { reciterPreferencesSlice } from './reciter/preferencesSlice';
import { recorderSlice } from './recorder/slice';
import { remindersSlice } from './reminders/slice';
import { sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';

/** Preferences of this device. All other state comes from SQLite. */
export const persistedSlices = [
  appearanceSlice,
  coachDraftSlice,
  locationSlice,
  readerSlice,
  reciterPreferencesSlice,
  remindersSlice,
] as const;

export const rootReducer = combineSlices(
  ...persistedSlices,
  backupSlice,
  coachSlice,
  connectivitySlice,
  languageSlice,
  planSlice,
  queryApi,
  reciterPlaybackSlice,
  recorderSlice,
  serverQueryApi,
  sessionSlice,
  settingsSlice,
  syncSlice,
);
