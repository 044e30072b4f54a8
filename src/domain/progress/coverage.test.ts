import { getCoverage } from './coverage';
import { buildMemorizedPages } from '../../../test/factories/buildMemorizedPages';
import { createRange } from '../createRange';

const TODAY = '2027-03-10';

test.each([
  ['today', TODAY, 1],
  ['on the first day of the cycle', '2027-03-04', 1],
  ['on the day before the cycle', '2027-03-03', 0],
  ['never', null, 0],
])('counts a page revised %s (%s) as %i', (_name, lastRevisedDate, expectedCount) => {
  const pages = buildMemorizedPages([582], { lastRevisedDate });

  expect(getCoverage(pages, TODAY, 7).coveredCount).toBe(expectedCount);
});

test.each([
  [0, 0, 0],
  [0, 23, 0],
  [1, 604, 1],
  [20, 23, 87],
  [603, 604, 99],
  [604, 604, 100],
])('%i of %i pages is %i percent', (coveredCount, pageCount, expectedPercent) => {
  const pages = buildMemorizedPages(createRange(1, pageCount)).map((page, index) => ({
    ...page,
    lastRevisedDate: index < coveredCount ? TODAY : null,
  }));

  expect(getCoverage(pages, TODAY, 7).percent).toBe(expectedPercent);
});
