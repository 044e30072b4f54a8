const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100];
const LARGEST_TICK_STEP = 200;
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 4;

/**
 * Returns an axis from 0 with whole-number ticks, the last of which is at least `maxCount`.
 * The chart's default has fractional ticks for small counts, and can end below the tallest bar.
 */
export function getCountAxis(maxCount: number) {
  const step =
    TICK_STEPS.find((size) => size * MAX_INTERVAL_COUNT >= maxCount) ?? LARGEST_TICK_STEP;
  const intervalCount = Math.max(MIN_INTERVAL_COUNT, Math.ceil(maxCount / step));
  return { maximum: step * intervalCount, intervalCount };
}
