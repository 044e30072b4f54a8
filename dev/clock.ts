import { addDays } from 'date-fns/addDays';

import { getDevSettings, subscribeToDevSettings, updateDevSettings } from './devSettings';
import { type Clock, deviceClock } from '../src/services/clock';

/** The device clock, shifted by the dev menu's offset. */
export const offsetClock: Clock = {
  now: () => deviceClock.now() + getDevSettings().clockOffsetMs,

  subscribeToMinutes(listener) {
    const unsubscribeFromDevice = deviceClock.subscribeToMinutes(listener);
    const unsubscribeFromSettings = subscribeToDevSettings(listener);
    return () => {
      unsubscribeFromDevice();
      unsubscribeFromSettings();
    };
  },
};

export function setClock(time: Date): void {
  updateDevSettings({ clockOffsetMs: time.getTime() - deviceClock.now() });
}

export function advanceDays(dayCount: number): void {
  setClock(addDays(offsetClock.now(), dayCount));
}

export function advanceSeconds(seconds: number): void {
  updateDevSettings({ clockOffsetMs: getDevSettings().clockOffsetMs + seconds * 1000 });
}
