import { parseLanguagePreference, resolveLanguage } from './language';

test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['fr', 'ar', 'en'], 'ar'],
  [['ur'], 'en'],
  [[], 'en'],
])('the system languages %j resolve to %s', (languageCodes, expected) => {
  expect(resolveLanguage('system', languageCodes)).toBe(expected);
});

test('a chosen language overrides the system languages', () => {
  expect(resolveLanguage('en', ['ar'])).toBe('en');
});

test.each([null, 'fr', ''])('the stored value %j means the system language', (value) => {
  expect(parseLanguagePreference(value)).toBe('system');
});
