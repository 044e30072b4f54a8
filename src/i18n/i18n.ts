// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './ar';
import { en } from './en';
import { toArabicIndicDigits } from '../domain/digits';
import { DEFAULT_LANGUAGE, type Language } from '../domain/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// The digits of `Intl.NumberFormat('ar')` differ between versions of Android and iOS.
i18n.services.formatter?.add('number', (value: number) =>
  localizeNumber(formatEnglishNumber(value)),
);

/** Metro's inline requires evaluate the Arabic catalogue only if `language` is Arabic. */
export async function activateLanguage(language: Language): Promise<void> {
  if (language === 'ar') i18n.addResourceBundle('ar', 'translation', ar);
  await i18n.changeLanguage(language);
}

/** The result is constant after start-up, because a change of language restarts the app. */
export function isArabic(): boolean {
  return i18n.language === 'ar';
}

/** Arabic is the only right-to-left language. */
export const isRtl = isArabic;

/** Converts the digits and separators of an English number to those of the active language. */
export function localizeNumber(englishNumber: string): string {
  if (!isArabic()) return englishNumber;
  return toArabicIndicDigits(englishNumber).replace('.', '٫').replaceAll(',', '٬');
}

/** Most numbers need no separator, and the first use of `Intl.NumberFormat` slows the start. */
function formatEnglishNumber(value: number): string {
  const needsSeparator = !Number.isInteger(value) || Math.abs(value) >= 1000;
  return needsSeparator ? value.toLocaleString('en') : String(value);
}
