import {
  getElapsedMs,
  getRevisionDurationSec,
  startStopwatch,
  stopStopwatch,
  UNUSED_STOPWATCH,
} from './stopwatch';

const RUNNING_SINCE_10_S = startStopwatch(UNUSED_STOPWATCH, 10_000);
const STOPPED_AFTER_30_S = stopStopwatch(RUNNING_SINCE_10_S, 40_000);

test('a running stopwatch counts from its start', () => {
  expect(getElapsedMs(RUNNING_SINCE_10_S, 25_000)).toBe(15_000);
});

test('the time between a stop and the next start is not counted', () => {
  expect(getElapsedMs(startStopwatch(STOPPED_AFTER_30_S, 100_000), 105_000)).toBe(35_000);
});

test('starting a running stopwatch loses no time', () => {
  expect(getElapsedMs(startStopwatch(RUNNING_SINCE_10_S, 20_000), 25_000)).toBe(15_000);
});

test('a clock that is set back subtracts no time', () => {
  expect(getElapsedMs(startStopwatch(STOPPED_AFTER_30_S, 100_000), 0)).toBe(30_000);
});

test("the duration is the timer's total if the timer was used", () => {
  expect(getRevisionDurationSec(STOPPED_AFTER_30_S, RUNNING_SINCE_10_S, 100_000)).toBe(30);
});

test('the duration is the foreground time if the timer was not used', () => {
  expect(getRevisionDurationSec(UNUSED_STOPWATCH, RUNNING_SINCE_10_S, 100_000)).toBe(90);
});
