import { getCountAxis } from './getCountAxis';

test.each([
  [0, 2, 2],
  [1, 2, 2],
  [4, 4, 4],
  [5, 6, 3],
  [14, 15, 3],
  [42, 60, 3],
  [604, 800, 4],
])(
  'a tallest bar of %i gives an axis to %i in %i intervals',
  (maxCount, maximum, intervalCount) => {
    expect(getCountAxis(maxCount)).toEqual({ maximum, intervalCount });
  },
);
