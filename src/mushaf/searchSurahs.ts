import { surahs } from './pageIndex';
import { toAsciiDigits } from '../domain/digits';

// Applied in order to lower-case NFD text, so that common spellings of a name become equal.
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/[^a-z0-9\u0622-\u063a\u0641-\u064a\u0671\u06a9\u06be\u06c1\u06c3\u06cc\s-]/g, ''], // diacritics, apostrophes
  [/ٱ/g, 'ا'],
  [/[ةۃہھ]/g, 'ه'],
  [/[ىی]/g, 'ي'],
  [/ک/g, 'ك'],
  [/^\s*(s(u|oo)ra[ht]?|سوره)[\s-]+/, ''], // the word "surah"
  [/^\s*((a+|e|u)([ldnrstz]|[dst]h)[\s-]+([ei][\s-]+)?|ال\s*)(?=\S)/, ''], // the article
  [/[\s-]/g, ''],
  [/e|y(?![aeiou])/g, 'i'],
  [/[ow]/g, 'u'],
  [/([a-z])\1+/g, '$1'],
  [/ah$/, 'a'],
];

function normalizeName(name: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    toAsciiDigits(name).toLowerCase().normalize('NFD'),
  );
}

const searchIndex = surahs.map(({ number, name, arabicName }) => ({
  number,
  // The name without its hyphen keeps the article, and so matches a query such as "alkahf".
  keys: [name, name.replace('-', ''), arabicName].map(normalizeName),
}));

/** Returns the numbers of the matching surahs, exact matches first. A blank query matches all. */
export function searchSurahs(query: string): number[] {
  const queryKey = normalizeName(query);
  // Normalization removes every letter of another script.
  if (queryKey === '' && !/^\s*$|[a-z\u0621-\u064a]/i.test(query)) return [];

  const exactMatches = searchIndex.filter(
    ({ number, keys }) => number === Number(queryKey) || keys.includes(queryKey),
  );
  const partialMatches = searchIndex.filter(({ keys }) =>
    keys.some((key) => key.includes(queryKey)),
  );
  return [...new Set([...exactMatches, ...partialMatches])].map(({ number }) => number);
}
