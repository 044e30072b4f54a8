import { isAnyOf } from '@reduxjs/toolkit';

import { themes } from '../../theme/themes';
import { buildWidgetTimeline } from '../../widgets/buildWidgetTimeline';
import { addDebouncedJob } from '../addDebouncedJob';
import { selectThemeName, themeSelected } from '../appearance/slice';
import { selectPrayerOptions } from '../location/selectors';
import { coordinatesEntered, deviceLocated, locationCleared } from '../location/slice';
import { isPlanUpdate } from '../plan/events';
import {
  selectHasMemorizedPages,
  selectMemorizedPages,
  selectProjectedDays,
} from '../plan/selectors';
import type { AppThunk, StartListening } from '../types';

/** Also keeps the work out of start-up and of the transition that follows Finish. */
export const WIDGET_DEBOUNCE_MS = 1000;

/** Publishes a new timeline after each change of what the widgets show. */
export function addWidgetListeners(startListening: StartListening): void {
  addDebouncedJob(startListening, {
    isTrigger: isAnyOf(
      isPlanUpdate,
      deviceLocated,
      coordinatesEntered,
      locationCleared,
      themeSelected,
    ),
    delayMs: WIDGET_DEBOUNCE_MS,
    run: publishTimeline,
  });
}

function publishTimeline(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const timeline = buildWidgetTimeline({
      projectedDays: selectHasMemorizedPages(state) ? selectProjectedDays(state) : [],
      memorizedPages: selectMemorizedPages(state),
      prayerOptions: selectPrayerOptions(state),
      theme: themes[selectThemeName(state)],
    });
    await services.widgets.publishTimeline(timeline);
  };
}
