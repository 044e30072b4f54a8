import { getBundledPage } from './bundledPages';

const CUE_WORD_COUNT = 4;
const MAX_PARTICLE_LETTER_COUNT = 3;
const LETTER_PATTERN = /[\u0621-\u063a\u0641-\u064a\u0671]/g;

interface PageCue {
  text: string;
  isPartialVerse: boolean;
}

/** Returns the words that lead into `page`: the end of the last ayah of the page before it. */
export function getPageCue(page: number): PageCue | undefined {
  const lastVerse = page > 1 ? getBundledPage(page - 1).verses.at(-1) : undefined;
  if (!lastVerse) return undefined;

  const words = lastVerse.text.split(' ');
  // A cue that omits the negation before it would state the opposite of the ayah.
  const wordCount = CUE_WORD_COUNT + (mayBeParticle(words.at(-CUE_WORD_COUNT - 1)) ? 1 : 0);
  return { text: words.slice(-wordCount).join(' '), isPartialVerse: words.length > wordCount };
}

function mayBeParticle(word: string | undefined): boolean {
  const letters = word?.match(LETTER_PATTERN);
  return letters ? letters.length <= MAX_PARTICLE_LETTER_COUNT : false;
}
