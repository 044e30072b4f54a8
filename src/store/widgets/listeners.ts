import { isAnyOf } from '@reduxjs/toolkit';

import { themes } from '../../theme/themes';
import { buildWidgetTimeline } from '../../widgets/buildWidgetTimeline';
import { selectThemeName, themeSelected } from '../appearance/slice';
import { appBackgrounded } from '../appEvents';
import { selectPrayerOptions } from '../location/selectors';
import { coordinatesEntered, deviceLocated, locationCleared } from '../location/slice';
import { isPlanUpdate } from '../plan/events';
import {
  selectHasMemorizedPages,
  selectMemorizedPages,
  selectProjectedDays,
} from '../plan/selectors';
import type { StartListening } from '../types';

/** Also keeps the work out of start-up and of the transition that follows Finish. */
export const WIDGET_DEBOUNCE_MS = 1000;

/** Publishes a new timeline after each change of what the widgets show. */
export function addWidgetListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      isPlanUpdate,
      deviceLocated,
      coordinatesEntered,
      locationCleared,
      themeSelected,
    ),
    effect: async (_action, { cancelActiveListeners, take, getState, extra }) => {
      cancelActiveListeners();
      // Timers stop in the background, so leaving the app ends the wait.
      await take(appBackgrounded.match, WIDGET_DEBOUNCE_MS);

      const state = getState();
      const timeline = buildWidgetTimeline({
        projectedDays: selectHasMemorizedPages(state) ? selectProjectedDays(state) : [],
        memorizedPages: selectMemorizedPages(state),
        prayerOptions: selectPrayerOptions(state),
        theme: themes[selectThemeName(state)],
      });
      await extra.services.widgets.publishTimeline(timeline);
    },
  });
}
