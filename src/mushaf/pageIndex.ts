import { createRange } from '../domain/createRange';
import type { MarkedPage } from '../domain/memorizedPages';
import index from './generated/index.json';

export type Surah = (typeof index.surahs)[number];

export const surahs: readonly Surah[] = index.surahs;

export function getSurah(surahNumber: number): Surah {
  const surah = surahs[surahNumber - 1];
  if (!surah) throw new RangeError(`surahNumber must be from 1 to 114, got ${surahNumber}`);
  return surah;
}

const portionsByPage = new Map<number, MarkedPage>();

/** Returns the whole of `page`: every surah that has an ayah on it. */
export function getPagePortion(page: number): MarkedPage {
  const portion = portionsByPage.get(page) ?? { page, surahNumbers: listPageSurahs(page) };
  portionsByPage.set(page, portion);
  return portion;
}

function listPageSurahs(page: number): number[] {
  return surahs
    .filter(({ firstPage, lastPage }) => firstPage <= page && page <= lastPage)
    .map((surah) => surah.number);
}

/** Returns the surah's part of each page that it appears on. */
export function getSurahPortions(surahNumber: number): MarkedPage[] {
  const { firstPage, lastPage } = getSurah(surahNumber);
  return createRange(firstPage, lastPage).map((page) => ({ page, surahNumbers: [surahNumber] }));
}
