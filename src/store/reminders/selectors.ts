import { selectHasMemorizedPages } from '../plan/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectReminderTime = (state: RootState) => selectSettings(state).reminderTime;

/** True if reminders are on, but the phone does not allow them. */
export const selectAreRemindersBlocked = (state: RootState) =>
  selectReminderTime(state) !== null && state.reminders.isPermissionGranted === false;

/** Becomes true when the device first has a plan: after Setup, a sign-in or an import. */
export const selectNeedsFirstPermissionRequest = (state: RootState) =>
  !state.reminders.hasRequestedPermission &&
  selectReminderTime(state) !== null &&
  selectHasMemorizedPages(state);
