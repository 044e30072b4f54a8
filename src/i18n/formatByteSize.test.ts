import { formatByteSize } from './formatByteSize';

test.each([
  [0, 'None'],
  [1, '1 kB'],
  [999_500, '1 MB'],
  [12_440_000, '12.4 MB'],
  [999_990_000, '1 GB'],
])('formatByteSize(%d) is %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});
