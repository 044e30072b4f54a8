import { selectReminderTime } from './selectors';
import { permissionAnswered, permissionRead, permissionRequested } from './slice';
import type { LocalTime } from '../../domain/dates';
import { listReminders } from '../../domain/reminders';
import { formatPageRanges } from '../../i18n/formatPageRanges';
import { i18n } from '../../i18n/i18n';
import { selectProjectedDays } from '../plan/selectors';
import { changeSetting } from '../settings/thunks';
import type { AppThunk } from '../types';

export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(permissionRequested());
    dispatch(permissionAnswered({ isGranted: await services.notifier.requestPermission() }));
  };
}

/** `null` turns reminders off. A time is saved even if the permission is denied. */
export function changeReminderTime(time: LocalTime | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (time !== null) await dispatch(requestReminderPermission());
    await dispatch(changeSetting('reminderTime', time));
  };
}

/** Replaces the scheduled notifications. It stops early if `signal` is aborted. */
export function renewReminders(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, notifier } }) => {
    const isGranted = await notifier.hasPermission();
    dispatch(permissionRead({ isGranted }));
    await notifier.cancelAll();
    if (!isGranted) return;

    const state = getState();
    const reminders = listReminders(
      selectProjectedDays(state),
      selectReminderTime(state),
      clock.now(),
    );
    for (const { time, pages } of reminders) {
      if (signal.aborted) return;
      const values = { count: pages.length, pages: formatPageRanges(pages) };
      await notifier.schedule(time, i18n.t('reminders.notification.body', values));
    }
  };
}
