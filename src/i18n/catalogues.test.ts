import { ar } from './ar';
import { en } from './en';
import { flattenCatalogue, PLURAL_SUFFIX } from '../../test/flattenCatalogue';

const PLACEHOLDER = /{{.+?}}/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
/** These forms can express the count in words. */
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

const englishStrings = flattenCatalogue(en);
const arabicStrings = flattenCatalogue(ar);
const englishKeys = Object.keys(englishStrings);
const arabicKeys = Object.keys(arabicStrings);

const { pluralCategories } = new Intl.PluralRules('ar').resolvedOptions();
const singularKeys = englishKeys.filter((key) => !PLURAL_SUFFIX.test(key));
const pluralKeys = englishKeys
  .filter((key) => key.endsWith('_other'))
  .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

function listPlaceholders(key: string, text = '') {
  const isCountOptional = EXACT_COUNT_SUFFIX.test(key);
  return [...(text.match(PLACEHOLDER) ?? [])]
    .filter((placeholder) => !(isCountOptional && placeholder === COUNT_PLACEHOLDER))
    .sort();
}

function listArabicKeysMatching(pattern: RegExp) {
  return arabicKeys.filter((key) => pattern.test(arabicStrings[key]!.replace(PLACEHOLDER, '')));
}

test('Arabic has every English key', () => {
  expect(singularKeys.filter((key) => !arabicStrings[key])).toEqual([]);
});

test('Arabic has all six forms of every plural', () => {
  expect(pluralKeys.filter((key) => !arabicStrings[key])).toEqual([]);
});

test('Arabic has no key that English lacks', () => {
  const expectedKeys = new Set([...singularKeys, ...pluralKeys]);
  expect(arabicKeys.filter((key) => !expectedKeys.has(key))).toEqual([]);
});

test('English has both forms of every plural', () => {
  const expectedKeys = englishKeys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)));
  expect(expectedKeys.filter((key) => !englishStrings[key])).toEqual([]);
});

test('each Arabic string has the placeholders of its English string', () => {
  for (const key of arabicKeys) {
    const englishText = englishStrings[key] ?? englishStrings[key.replace(PLURAL_SUFFIX, '_other')];
    expect({ [key]: listPlaceholders(key, arabicStrings[key]) }).toEqual({
      [key]: listPlaceholders(key, englishText),
    });
  }
});

test('Arabic has ASCII digits only in a licence name and as the shape of a gesture', () => {
  expect(listArabicKeysMatching(/\d/)).toEqual([
    'about.credits.text.description',
    'prayer.qibla.calibrationHint',
  ]);
});

test('Arabic has no Latin comma, semicolon, question mark or middle dot', () => {
  expect(listArabicKeysMatching(/[,;?·]/)).toEqual([]);
});
