/**
 * Tests name controls by their English text. While Arabic is active, these functions find that
 * text in the English catalogue and return a pattern for its translation.
 */
import { createRange } from '../../src/domain/createRange';
import { en } from '../../src/i18n/en';
import { formatInstant } from '../../src/i18n/format';
import { i18n, isArabic, localizeNumber } from '../../src/i18n/i18n';
import { formatSurahName } from '../../src/i18n/surahNames';
import { flattenCatalogue, PLURAL_SUFFIX } from '../../test/flattenCatalogue';

const REGEXP_SYNTAX = /(\\.|[$()*+.?[\]^|])/;
const PLACEHOLDER = /{{(\w+)(, number)?}}/g;

const englishNames = listSurahAndMonthNames();
const englishTemplates = Object.entries(flattenCatalogue(en)).filter(([, template]) =>
  /[a-z]{2}/i.test(template.replace(PLACEHOLDER, '')),
);

/** Returns a matcher for an element whose text contains `text`. */
export function localize(text: string | RegExp): string | RegExp {
  if (!isArabic()) return text;
  return new RegExp(typeof text === 'string' ? translateText(text) : translateRegExp(text));
}

/** Returns a matcher for an element whose whole text is `text`. Use it with `exact: true`. */
export function localizeExact(text: string | RegExp): string | RegExp {
  if (!isArabic() || text instanceof RegExp) return localize(text);
  return new RegExp(`^\u200f?${translateText(text)}$`);
}

function translateRegExp({ source }: RegExp): string {
  return source
    .split(REGEXP_SYNTAX)
    .map((part) => (REGEXP_SYNTAX.test(part) ? part.replace('\\d', '[٠-٩]') : translateText(part)))
    .join('');
}

function translateText(text: string): string {
  return text
    .split(' · ')
    .map((detail) => detail.split(/, ?/).map(translatePhrase).join('[,،] ?'))
    .join(escapeRegExp(i18n.t('formats.detailSeparator')));
}

/** Tries whole catalogue strings, then parts of them, then single names and numbers. */
function translatePhrase(phrase: string): string {
  const wholeMatches = translateWholeString(phrase);
  const matches = wholeMatches.length > 0 ? wholeMatches : translateSubstring(phrase);
  if (matches.length > 0) return `(?:${matches.join('|')})`;
  return escapeRegExp(phrase.split(' ').map(translateWord).join(' '));
}

function translateWholeString(phrase: string): string[] {
  return englishTemplates.flatMap(([key, template]) => {
    const match = phrase.match(`^${escapeRegExp(template).replace(PLACEHOLDER, '(?<$1>\\S+)')}$`);
    if (!match) return [];
    const values = Object.entries(match.groups ?? {}).map(([name, value]) => [
      name,
      /^\d+$/.test(value) ? Number(value) : `{{${name}}}`,
    ]);
    return getTranslationPattern(
      match.groups?.count ? key.replace(PLURAL_SUFFIX, '') : key,
      Object.fromEntries(values),
    ).replace(PLACEHOLDER, (_placeholder, name) => translatePhrase(match.groups![name]!));
  });
}

function translateSubstring(phrase: string): string[] {
  if (!/[a-z]{2}/i.test(phrase)) return [];
  return englishTemplates
    .filter(([, template]) => template.includes(phrase))
    .map(([key]) => getTranslationPattern(key, { skipInterpolation: true }))
    .map((pattern) => pattern.replace(PLACEHOLDER, '.+'));
}

function translateWord(word: string): string {
  if (/^\d/.test(word)) return localizeNumber(word);
  return listSurahAndMonthNames()[englishNames.indexOf(word)] ?? word;
}

function getTranslationPattern(key: string, options: object): string {
  return escapeRegExp(i18n.t(key, { ...options, defaultValue: key }));
}

function listSurahAndMonthNames(): string[] {
  const monthNames = createRange(0, 11).map((month) =>
    formatInstant(new Date(2027, month), 'monthYear').replace(/ \S+$/, ''),
  );
  return [...createRange(1, 114).map(formatSurahName), ...monthNames];
}

/** Leaves braces, so that placeholders remain. */
function escapeRegExp(text: string): string {
  return text.replace(/[$()*+.?[\\\]^|]/g, '\\$&');
}
