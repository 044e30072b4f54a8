import { isAnyOf } from '@reduxjs/toolkit';

import { selectNeedsFirstPermissionRequest } from './selectors';
import { permissionAnswered } from './slice';
import { renewReminders, requestReminderPermission } from './thunks';
import { addDebouncedJob } from '../addDebouncedJob';
import { isPlanUpdate } from '../plan/events';
import type { StartListening } from '../types';

/** Keeps the renewal out of the frames that show the change. */
const DEBOUNCE_MS = 500;

export function addReminderListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectNeedsFirstPermissionRequest(state) && !selectNeedsFirstPermissionRequest(previousState),
    effect: (_action, { dispatch }) => dispatch(requestReminderPermission()),
  });

  // The plan is also loaded on each return to the foreground.
  addDebouncedJob(startListening, {
    isTrigger: isAnyOf(isPlanUpdate, permissionAnswered),
    delayMs: DEBOUNCE_MS,
    run: renewReminders,
  });
}
