import { createRange } from '../createRange';
import { normalizeTypedText } from '../typedText';

/** A longer range names only its first and last page. */
const MAX_EXPANDED_RANGE_LENGTH = 5;

/** Markdown emphasis, Arabic diacritics and tatweel. */
const IGNORED_CHARACTERS = /[*_\u064b-\u0652\u0640]/g;

const PAGE_WORD = /\b(?:pages?|pp?\.)|صفح(?:ة|ه|ات|تان?|تين?)|(?:^|[^ء-ي])ص\.?/;
const NUMBER_PREFIX = /numbers?|no\.|رقم|من|[:#(]/;
const LIST_SEPARATOR = /(?:[,،] *)?(?:and|or|then|&|و|أو|ثم)|[,،]/;
const RANGE_SEPARATOR = /[-\u2010-\u2014]|to|through|[إا]لى|حتى/;
const ENGLISH_UNIT = /(?:days?|weeks?|hours?|minutes?|mins?|seconds|secs?|s|times|pages|ayahs)\b/;
const ARABIC_UNIT = /(?:أيام|يوما|دقائق|دقيقة|ثواني?|ثانية|مرات|صفحات|آيات)(?![ء-ي])/;

// Not a quantity such as "3 times" or "80%", a verse key such as "2:255", or a decimal.
const PAGE_NUMBER = `\\d+(?![\\d%٪]|[.:]\\d|[ -]?(?:${ENGLISH_UNIT.source}|${ARABIC_UNIT.source}))`;
const PAGE_OR_RANGE = `(${PAGE_NUMBER})(?: *(?:${RANGE_SEPARATOR.source}) *(${PAGE_NUMBER}))?`;
const PAGE_LIST = `${PAGE_OR_RANGE}(?: *(?:${LIST_SEPARATOR.source}) *${PAGE_OR_RANGE})*`;

const PAGE_OR_RANGE_PATTERN = new RegExp(PAGE_OR_RANGE, 'g');
const MENTION_PATTERN = new RegExp(
  `(?:${PAGE_WORD.source}) ?(?:(?:${NUMBER_PREFIX.source}) ?)?${PAGE_LIST}`,
  'g',
);

/**
 * Returns the distinct page numbers that English or Arabic `text` names, in order of appearance.
 * A number counts only after a word for "page". It is not checked against the page count.
 */
export function findPageMentions(text: string): number[] {
  const normalizedText = normalizeTypedText(text)
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^\S\n]+/g, ' ');
  const pages = (normalizedText.match(MENTION_PATTERN) ?? [])
    .flatMap((mention) => [...mention.matchAll(PAGE_OR_RANGE_PATTERN)])
    .flatMap(([, first, last = first]) => expandRange(Number(first), Number(last)));
  return [...new Set(pages)];
}

function expandRange(firstPage: number, lastPage: number): number[] {
  if (lastPage < firstPage) return [firstPage];
  const isShort = lastPage - firstPage < MAX_EXPANDED_RANGE_LENGTH;
  return isShort ? createRange(firstPage, lastPage) : [firstPage, lastPage];
}
