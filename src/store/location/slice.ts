import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '../../domain/prayer/coordinates';

interface LocationState {
  coordinates: Coordinates | null;
  /** True if the coordinates follow the phone's position, false if the user typed them. */
  isAutomatic: boolean;
}

const initialState: LocationState = { coordinates: null, isAutomatic: false };

/** A preference of this device. It is in no database table, so it never syncs or is exported. */
export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    deviceLocated: (_state, { payload: coordinates }: PayloadAction<Coordinates>) => ({
      coordinates,
      isAutomatic: true,
    }),
    coordinatesEntered: (_state, { payload: coordinates }: PayloadAction<Coordinates>) => ({
      coordinates,
      isAutomatic: false,
    }),
    locationCleared: () => initialState,
  },
});

export const { deviceLocated, coordinatesEntered, locationCleared } = locationSlice.actions;
