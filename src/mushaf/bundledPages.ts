import type { components } from '../api/schema';
import { getPageJuz, PAGE_COUNT } from '../domain/mushaf/juz';

export type MushafPage = components['schemas']['MushafPage'];

// Metro evaluates a module on its first `require`, so a juz costs nothing until it is opened.
const JUZ_LOADERS: (() => MushafPage[])[] = [
  () => require('./generated/juz-01.json'),
  () => require('./generated/juz-02.json'),
  () => require('./generated/juz-03.json'),
  () => require('./generated/juz-04.json'),
  () => require('./generated/juz-05.json'),
  () => require('./generated/juz-06.json'),
  () => require('./generated/juz-07.json'),
  () => require('./generated/juz-08.json'),
  () => require('./generated/juz-09.json'),
  () => require('./generated/juz-10.json'),
  () => require('./generated/juz-11.json'),
  () => require('./generated/juz-12.json'),
  () => require('./generated/juz-13.json'),
  () => require('./generated/juz-14.json'),
  () => require('./generated/juz-15.json'),
  () => require('./generated/juz-16.json'),
  () => require('./generated/juz-17.json'),
  () => require('./generated/juz-18.json'),
  () => require('./generated/juz-19.json'),
  () => require('./generated/juz-20.json'),
  () => require('./generated/juz-21.json'),
  () => require('./generated/juz-22.json'),
  () => require('./generated/juz-23.json'),
  () => require('./generated/juz-24.json'),
  () => require('./generated/juz-25.json'),
  () => require('./generated/juz-26.json'),
  () => require('./generated/juz-27.json'),
  () => require('./generated/juz-28.json'),
  () => require('./generated/juz-29.json'),
  () => require('./generated/juz-30.json'),
];

export function getBundledPage(page: number): MushafPage {
  const juzPages = JUZ_LOADERS[getPageJuz(page) - 1]?.();
  const mushafPage = juzPages?.find((juzPage) => juzPage.page === page);
  if (!mushafPage) throw new RangeError(`page must be from 1 to ${PAGE_COUNT}, got ${page}`);
  return mushafPage;
}
