import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsReduceMotionEnabled } from '../../../components/ReduceMotionProvider';
import {
  type QiblaGuidance,
  type QiblaTracking,
  trackQibla,
} from '../../../domain/prayer/trackQibla';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectLocation } from '../../../store/location/selectors';

export type CompassStatus = QiblaGuidance | 'starting' | 'unavailable';

/** Interpolates between readings, which are slower than the display. */
const ANIMATION_DURATION_MS = 120;

/** The declination arrives after the first readings, so its absence counts only from this one. */
const DECLINATION_TIMEOUT_READING_COUNT = 30;

/** Follows the compass. `heading` changes on the UI thread; only a new status causes a render. */
export function useQiblaCompass(qiblaBearing: number) {
  const { compass, haptics } = useServices();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const { isAutomatic: isLocationAutomatic } = useAppSelector(selectLocation);
  const heading = useSharedValue(0);
  const [isAvailable, setIsAvailable] = useState<boolean>();
  const [guidance, setGuidance] = useState<QiblaGuidance>();
  const [isMagneticNorth, setIsMagneticNorth] = useState(false);

  useEffect(() => {
    compass.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [compass]);

  // It also depends on `isLocationAutomatic`, because new location access gives a declination.
  useEffect(() => {
    if (!isAvailable) return;
    let tracking: QiblaTracking | null = null;
    let readingCount = 0;
    const animation = { duration: ANIMATION_DURATION_MS, easing: Easing.linear };

    return compass.subscribe((reading) => {
      const isAnimated = tracking !== null && !isReduceMotionEnabled;
      tracking = trackQibla(tracking, reading, qiblaBearing);
      readingCount += 1;
      heading.set(isAnimated ? withTiming(tracking.heading, animation) : tracking.heading);
      setGuidance(tracking.guidance);
      setIsMagneticNorth(
        reading.declination === null && readingCount >= DECLINATION_TIMEOUT_READING_COUNT,
      );
    });
  }, [compass, heading, isAvailable, isLocationAutomatic, isReduceMotionEnabled, qiblaBearing]);

  useEffect(() => {
    if (guidance === 'aligned') haptics.playSuccess();
  }, [guidance, haptics]);

  const status: CompassStatus = isAvailable === false ? 'unavailable' : (guidance ?? 'starting');
  return { heading, status, isMagneticNorth };
}
