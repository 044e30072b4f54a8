import { createSelector } from '@reduxjs/toolkit';

import type { PrayerOptions } from '../../domain/prayer/types';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectLocation = (state: RootState) => state.location;
export const selectCoordinates = (state: RootState) => state.location.coordinates;

/** `null` while no location is set. */
export const selectPrayerOptions = createSelector(
  [selectCoordinates, selectSettings],
  (coordinates, { calcMethod, asrMadhab, prayerAdjustments }): PrayerOptions | null =>
    coordinates && { ...coordinates, calcMethod, asrMadhab, prayerAdjustments },
);
