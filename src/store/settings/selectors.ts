import type { RootState } from '../types';

export const selectSettings = (state: RootState) => state.settings;
