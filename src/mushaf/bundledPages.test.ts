import { getBundledPage } from './bundledPages';
import { createRange } from '../domain/createRange';

test('every page is bundled', () => {
  const pages = createRange(1, 604);

  expect(pages.map((page) => getBundledPage(page).page)).toEqual(pages);
});

test.each([0, 605, 1.5, NaN])('page %d is rejected', (page) => {
  expect(() => getBundledPage(page)).toThrow(`page must be from 1 to 604, got ${page}`);
});

test('a juz is loaded only when one of its pages is requested', () => {
  const loadFirstJuz = jest.fn(() => [{ page: 1 }]);
  jest.resetModules();
  jest.doMock('./generated/juz-01.json', loadFirstJuz);
  const freshModule = jest.requireActual('./bundledPages');

  freshModule.getBundledPage(582);
  expect(loadFirstJuz).not.toHaveBeenCalled();

  freshModule.getBundledPage(1);
  expect(loadFirstJuz).toHaveBeenCalled();
});
