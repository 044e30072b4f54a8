import { addDays } from 'date-fns/addDays';

import type { Clock } from '../../src/services/clock';

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private time = Date.parse('2027-01-08T13:11:00');
  private readonly listeners = new Set<() => void>();

  now() {
    return this.time;
  }

  subscribeToMinutes(listener: () => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setTime(time: string | number | Date) {
    this.time = new Date(time).getTime();
    this.listeners.forEach((listener) => listener());
  }

  advanceSeconds(seconds: number) {
    this.setTime(this.time + seconds * 1000);
  }

  advanceDays(dayCount: number) {
    this.setTime(addDays(this.time, dayCount));
  }
}
