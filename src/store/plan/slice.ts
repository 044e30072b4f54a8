import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { entriesAdded, planChanged, planCleared, planLoaded } from './events';
import type { WorkingSet } from '../../db/plan/readWorkingSet';
import { DEFAULT_SETTINGS } from '../../domain/settings';

interface PlanState extends Omit<WorkingSet, 'settings' | 'userId'> {
  /** The user whose plan this is, or `null` while none is loaded. */
  userId: string | null;
  /** Increases whenever the stored history may have changed. */
  historyVersion: number;
}

const initialState: PlanState = {
  userId: null,
  historyVersion: 0,
  plan: {
    date: '1970-01-01',
    latestDay: null,
    revisedPages: [],
    pages: [],
    entries: [],
    rules: { cycleDays: DEFAULT_SETTINGS.cycleDays, continueFrom: null, pauses: [] },
  },
  isDayStored: false,
  watermark: { lastEntryDate: null, lastEntryCount: 0 },
  streakBeforeToday: { current: 0, longest: 0 },
  recentAverageDurationSec: null,
};

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(planCleared, ({ historyVersion }) => ({ ...initialState, historyVersion }))
      .addCase(entriesAdded, (state, { payload: entries }) => {
        state.plan.entries.push(...entries);
        state.plan.entries.sort((first, second) => first.startedAt - second.startedAt);
        state.isDayStored = true;
        state.historyVersion += 1;
      })
      .addMatcher(isAnyOf(planLoaded, planChanged), (state, { payload }) => {
        const { settings, ...workingSet } = payload;
        return { ...workingSet, historyVersion: state.historyVersion + 1 };
      });
  },
});
