const LANGUAGES = ['en', 'ar'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type Direction = 'ltr' | 'rtl';

export const DEFAULT_LANGUAGE: Language = 'en';

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns `system` for a missing or unknown `value`. */
export function parseLanguagePreference(value: unknown): LanguagePreference {
  return isLanguage(value) ? value : 'system';
}

/** `systemLanguageCodes` are the phone's ISO 639 codes, most preferred first. */
export function resolveLanguage(
  preference: LanguagePreference,
  systemLanguageCodes: readonly string[],
): Language {
  if (preference !== 'system') return preference;
  return systemLanguageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
