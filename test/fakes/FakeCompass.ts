import type { CompassReading } from '../../src/domain/prayer/compassReading';
import type { Compass } from '../../src/services/compass';

/** Enough equal readings for the smoothed heading to converge. */
const READING_COUNT = 40;

export class FakeCompass implements Compass {
  hasSensor = true;
  readonly listeners = new Set<(reading: CompassReading) => void>();

  async isAvailable() {
    return this.hasSensor;
  }

  subscribe(listener: (reading: CompassReading) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Acts as a phone that is held still at `magneticHeading`. */
  holdHeading(magneticHeading: number, overrides: Partial<CompassReading> = {}) {
    const reading: CompassReading = {
      magneticHeading,
      declination: 0,
      status: 'reliable',
      ...overrides,
    };
    for (let index = 0; index < READING_COUNT; index++) {
      this.listeners.forEach((listener) => listener(reading));
    }
  }
}
