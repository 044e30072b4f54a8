import { searchPages } from './searchPages';

const pages = [
  { page: 60, surahNumbers: [3] },
  { page: 293, surahNumbers: [18] },
  { page: 604, surahNumbers: [112] },
];

test.each([
  ['', [60, 293, 604]],
  ['60', [60, 604]],
  [' ٢٩٣ ', [293]],
  ['page 604', [604]],
  ['0293', [293]],
  ['kahf', [293]],
  ['falaq', []],
])('%p finds pages %j', (query, expectedPages) => {
  expect(searchPages(pages, query).map(({ page }) => page)).toEqual(expectedPages);
});
