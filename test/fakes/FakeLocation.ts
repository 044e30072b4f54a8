import type { Coordinates } from '../../src/domain/prayer/coordinates';
import type { LocationService } from '../../src/services/location';
import { LONDON } from '../fixtures/cities';

export class FakeLocation implements LocationService {
  /** A prompt turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** `null` acts as a phone that finds no position. */
  coordinates: Coordinates | null = LONDON;

  async hasPermission() {
    return this.permission === 'granted';
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async getCoordinates() {
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}`);
    if (!this.coordinates) throw new Error('No position is available');
    return this.coordinates;
  }
}
