import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { deviceLocation } from './location';
import {
  type CompassReading,
  type SystemHeading,
  toCompassReading,
  type Vector,
} from '../domain/prayer/compassReading';

const SAMPLE_INTERVAL_MS = 50;

export interface Compass {
  isAvailable(): Promise<boolean>;
  /** Calls `listener` many times a second. Returns the function that unsubscribes. */
  subscribe(listener: (reading: CompassReading) => void): () => void;
}

export const deviceCompass: Compass = {
  isAvailable: async () =>
    (await Magnetometer.isAvailableAsync()) && (await Accelerometer.isAvailableAsync()),

  subscribe(listener) {
    let up: Vector | null = null;
    let systemHeading: SystemHeading | null = null;

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const accelerometerSubscription = Accelerometer.addListener(({ x, y, z }) => {
      // At rest, iOS reports gravity and Android reports its opposite.
      up = Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
    });
    const magnetometerSubscription = Magnetometer.addListener((magneticField) => {
      if (up) listener(toCompassReading({ magneticField, up, systemHeading }));
    });
    const headingSubscription = watchSystemHeading((heading) => {
      systemHeading = heading;
    }).catch(console.warn);

    return () => {
      accelerometerSubscription.remove();
      magnetometerSubscription.remove();
      void headingSubscription.then((subscription) => subscription?.remove());
    };
  },
};

async function watchSystemHeading(listener: (heading: SystemHeading) => void) {
  if (!(await deviceLocation.hasPermission())) return undefined;
  return watchHeadingAsync((heading) => listener(toSystemHeading(heading)));
}

function toSystemHeading({
  magHeading,
  trueHeading,
  accuracy,
}: LocationHeadingObject): SystemHeading {
  return {
    magneticHeading: magHeading,
    // Only -1 means unknown: on Android, a western declination gives other negative headings.
    trueHeading: trueHeading === -1 ? null : trueHeading,
    // From 0 (none) to 3 (high). On Android, 0 is also the value before any accuracy is reported.
    isAccuracyLow: accuracy === 1 || (accuracy === 0 && Platform.OS === 'ios'),
  };
}
