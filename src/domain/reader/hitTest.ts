export interface Point {
  x: number;
  y: number;
}

interface Frame extends Point {
  width: number;
  height: number;
}

/** Rounding to pixels moves the centres of one row's frames apart by less than this. */
const ROW_TOLERANCE = 2;

/**
 * Returns the target nearest to `point` within the row of text nearest to it, so that a touch in
 * a gap still selects a word of its own row. `maxDistance` limits both searches.
 */
export function findNearestTarget<Target extends { frame: Frame }>(
  targets: Target[],
  point: Point,
  maxDistance: number,
): Target | undefined {
  const getDistanceY = ({ frame }: Target) => Math.abs(frame.y + frame.height / 2 - point.y);
  const getDistanceX = ({ frame }: Target) =>
    Math.max(frame.x - point.x, point.x - frame.x - frame.width);

  const rowDistance = Math.min(maxDistance, ...targets.map(getDistanceY));
  return targets
    .filter((target) => getDistanceY(target) < rowDistance + ROW_TOLERANCE)
    .filter((target) => getDistanceX(target) <= maxDistance)
    .sort((a, b) => getDistanceX(a) - getDistanceX(b))[0];
}
