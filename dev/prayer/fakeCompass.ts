import type { CompassReading } from '../../src/domain/prayer/compassReading';
import type { Compass } from '../../src/services/compass';
import { isPermissionDenied } from '../devSettings';

const READING_INTERVAL_MS = 50;

export interface FakeCompassState {
  heading: number;
  /** `missing` takes effect when the compass screen next opens. */
  status: CompassReading['status'] | 'missing';
}

let state: FakeCompassState = { heading: 96, status: 'reliable' };

export function getFakeCompassState(): FakeCompassState {
  return state;
}

export function updateFakeCompass(changes: Partial<FakeCompassState>): void {
  state = { ...state, ...changes };
}

/** The browser's compass, which the dev menu turns. */
export const fakeCompass: Compass = {
  isAvailable: async () => state.status !== 'missing',

  subscribe(listener) {
    const interval = setInterval(() => {
      if (state.status === 'missing') return;
      const declination = isPermissionDenied('location') ? null : 0;
      listener({ magneticHeading: state.heading, declination, status: state.status });
    }, READING_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};
