import { getShortArc } from './angles';
import type { CompassReading } from './compassReading';

export type QiblaGuidance =
  'aligned' | 'slightlyLeft' | 'slightlyRight' | 'left' | 'right' | 'tilted' | 'uncalibrated';

export interface QiblaTracking {
  /** Smoothed degrees from north. It is not wrapped at 360, so an animation takes the short arc. */
  heading: number;
  guidance: QiblaGuidance;
}

/** The share of the remaining arc that each reading covers. */
const SMOOTHING_FACTOR = 0.25;

// Alignment ends at a wider angle than it starts, so that an unsteady hand does not toggle it.
const ALIGNMENT_START_DEGREES = 3;
const ALIGNMENT_END_DEGREES = 6;
const SLIGHT_TURN_DEGREES = 30;

/** Applies `reading` to `previous`, which is `null` for the first reading. */
export function trackQibla(
  previous: QiblaTracking | null,
  reading: CompassReading,
  qiblaBearing: number,
): QiblaTracking {
  const measuredHeading = reading.magneticHeading + (reading.declination ?? 0);
  const heading = previous
    ? previous.heading + SMOOTHING_FACTOR * getShortArc(previous.heading, measuredHeading)
    : measuredHeading;
  if (reading.status !== 'reliable') return { heading, guidance: reading.status };

  const wasAligned = previous?.guidance === 'aligned';
  return { heading, guidance: getTurnGuidance(getShortArc(heading, qiblaBearing), wasAligned) };
}

function getTurnGuidance(turnDegrees: number, wasAligned: boolean): QiblaGuidance {
  const distance = Math.abs(turnDegrees);
  if (distance <= (wasAligned ? ALIGNMENT_END_DEGREES : ALIGNMENT_START_DEGREES)) return 'aligned';
  if (distance <= SLIGHT_TURN_DEGREES) return turnDegrees > 0 ? 'slightlyRight' : 'slightlyLeft';
  return turnDegrees > 0 ? 'right' : 'left';
}
