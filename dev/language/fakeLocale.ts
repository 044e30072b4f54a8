import type { LocaleService } from '../../src/services/locale';

const DIRECTION_KEY = 'layoutDirection';

/** In a browser, `I18nManager` is a stub and expo-localization reports no clock format. */
export const fakeLocale: LocaleService = {
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  isTimeZoneStale: () => false,
  getLayoutDirection: () => (localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr'),

  restartApp(direction) {
    localStorage.setItem(DIRECTION_KEY, direction);
    location.reload();
    // The page runs until it unloads, and must not open the database in that time.
    return new Promise(() => {});
  },
};
