import { createRange } from '../createRange';

export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;

const PAGES_PER_JUZ = 20;

/** Juz 1 has 21 pages, juz 30 has 23, and every other juz has 20. */
export function getJuzPages(juz: number): number[] {
  const firstPage = juz === 1 ? 1 : PAGES_PER_JUZ * (juz - 1) + 2;
  const lastPage = juz === JUZ_COUNT ? PAGE_COUNT : PAGES_PER_JUZ * juz + 1;
  return createRange(firstPage, lastPage);
}

export function getPageJuz(page: number): number {
  return Math.min(JUZ_COUNT, Math.max(1, Math.ceil((page - 1) / PAGES_PER_JUZ)));
}
