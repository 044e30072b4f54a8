import { getBundledPage } from './bundledPages';

const CUE_WORD_COUNT = 4;

/** Returns the words that lead into `page`: the end of the last ayah of the page before it. */
export function getPageCue(page: number): string | undefined {
  if (page === 1) return undefined;
  const lastVerse = getBundledPage(page - 1).verses.at(-1);
  return lastVerse?.text.split(' ').slice(-CUE_WORD_COUNT).join(' ');
}
