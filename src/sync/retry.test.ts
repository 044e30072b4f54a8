import { getBatchSize, getRetryDelayMs } from './retry';

test('the delay doubles up to five minutes', () => {
  const delaysMs = [1, 2, 3, 8, 9, 5000].map((failureCount) => getRetryDelayMs(failureCount, 1));
  expect(delaysMs).toEqual([2000, 4000, 8000, 256_000, 300_000, 300_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});

test('the batch halves down to 25 changes', () => {
  expect([0, 1, 2, 4, 6, 5000].map(getBatchSize)).toEqual([1000, 500, 250, 62, 25, 25]);
});
