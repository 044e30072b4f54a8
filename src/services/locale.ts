import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Direction } from '../domain/language';

export interface LocaleService {
  /** Returns the phone's ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
  /** Hermes caches the time zone, so `Date` follows a change of it only after a restart. */
  isTimeZoneStale(): boolean;
  /** Returns the native layout direction, which is fixed until the next start. */
  getLayoutDirection(): Direction;
  /** Stores `direction` as the native layout direction, and restarts the app. */
  restartApp(direction: Direction): Promise<void>;
}

const initialTimeZone = getCalendars()[0].timeZone;

export const deviceLocale: LocaleService = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  isTimeZoneStale: () => getCalendars()[0].timeZone !== initialTimeZone,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  // expo-localization's `supportsRTL` and `forcesRTL` options must stay unset:
  // with either, its native module overwrites both flags at each start.
  async restartApp(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync('The layout direction changed');
  },
};
