import { getShortArc, normalizeDegrees, toDegrees } from './angles';

/** In the phone's axes: x points to its right edge, y to its top edge, z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The heading that the operating system reports while location access is granted. */
export interface SystemHeading {
  magneticHeading: number;
  /** `null` until the system has a position. */
  trueHeading: number | null;
  isAccuracyLow: boolean;
}

interface SensorSample {
  /** In microtesla. */
  magneticField: Vector;
  /** Opposite to gravity, of any length. */
  up: Vector;
  systemHeading: SystemHeading | null;
}

export interface CompassReading {
  /** The direction of the phone's top edge, in degrees clockwise from magnetic north. */
  magneticHeading: number;
  /** The degrees to add for true north, or `null` if unknown. */
  declination: number | null;
  status: 'reliable' | 'tilted' | 'uncalibrated';
}

// The Earth's field is about 22 to 67 µT. Another strength means interference or sensor bias.
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

/** Towards 90°, the top edge has no horizontal direction. */
const MAX_TILT_DEGREES = 65;

export function toCompassReading(sample: SensorSample): CompassReading {
  return {
    magneticHeading: getMagneticHeading(sample),
    declination: getDeclination(sample),
    status: getStatus(sample),
  };
}

/** Projects the top edge on the horizontal plane, so that a tilt does not change the heading. */
function getMagneticHeading({ magneticField, up }: SensorSample): number {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  // `north` is longer than `east` by a factor of the length of `up`.
  return normalizeDegrees(toDegrees(Math.atan2(east.y * getLength(up), north.y)));
}

function getDeclination({ systemHeading }: SensorSample): number | null {
  if (systemHeading === null || systemHeading.trueHeading === null) return null;
  return getShortArc(systemHeading.magneticHeading, systemHeading.trueHeading);
}

function getStatus({ magneticField, up, systemHeading }: SensorSample): CompassReading['status'] {
  const strength = getLength(magneticField);
  const isFieldPlausible = strength >= MIN_FIELD_MICROTESLA && strength <= MAX_FIELD_MICROTESLA;
  if (!isFieldPlausible || systemHeading?.isAccuracyLow) return 'uncalibrated';
  const tiltDegrees = toDegrees(Math.acos(up.z / getLength(up)));
  return tiltDegrees <= MAX_TILT_DEGREES ? 'reliable' : 'tilted';
}

function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getLength({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}
