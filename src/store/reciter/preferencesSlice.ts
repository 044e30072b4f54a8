import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { components } from '../../api/schema';

export type Reciter = components['schemas']['Reciter'];

interface ReciterPreferences {
  /** The server's last list, which names the cached audio while offline. */
  reciters: Reciter[];
  speed: number;
}

const initialState: ReciterPreferences = { reciters: [], speed: 1 };

export const reciterPreferencesSlice = createSlice({
  name: 'reciterPreferences',
  initialState,
  reducers: {
    recitersLoaded(state, action: PayloadAction<Reciter[]>) {
      state.reciters = action.payload;
    },
    speedChanged(state, action: PayloadAction<number>) {
      state.speed = action.payload;
    },
  },
});

export const { recitersLoaded, speedChanged } = reciterPreferencesSlice.actions;
