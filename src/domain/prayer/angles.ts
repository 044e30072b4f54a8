export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle from 0 up to, not including, 360. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the short arc between two directions, from −180 to 180. Clockwise is positive. */
export function getShortArc(startDegrees: number, endDegrees: number): number {
  return normalizeDegrees(endDegrees - startDegrees + 180) - 180;
}
