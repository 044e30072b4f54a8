import { languagePreferenceChanged } from './slice';
import {
  type Direction,
  getDirection,
  type LanguagePreference,
  parseLanguagePreference,
  resolveLanguage,
} from '../../domain/language';
import { setUses24HourClock } from '../../i18n/format';
import { activateLanguage, i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import type { AppThunk } from '../types';

const PREFERENCE_KEY = 'language';
/** The direction of an automatic restart that has not taken effect yet. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

/**
 * Activates the language at start-up. If the native layout direction does not match it, the app
 * restarts, but only once: a restart that has no effect is not repeated.
 */
export function loadLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { locale, preferenceStorage } = services;
    const [storedPreference, pendingDirection]: unknown[] = await Promise.all([
      preferenceStorage.getItem(PREFERENCE_KEY),
      preferenceStorage.getItem(PENDING_DIRECTION_KEY),
    ]);
    const preference = parseLanguagePreference(storedPreference);
    const language = resolveLanguage(preference, locale.getLanguageCodes());
    setUses24HourClock(locale.uses24HourClock());
    await activateLanguage(language);
    dispatch(languagePreferenceChanged(preference));

    const direction = getDirection(language);
    if (direction === locale.getLayoutDirection()) {
      if (pendingDirection) await preferenceStorage.removeItem(PENDING_DIRECTION_KEY);
    } else if (direction !== pendingDirection) {
      // The root view sets its own direction, so the app is usable without the restart.
      await restartOnce(services, direction).catch(console.warn);
    }
  };
}

/** Stores `preference`, then restarts the app if it resolves to another language. */
export function chooseLanguage(preference: LanguagePreference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { locale, preferenceStorage } }) => {
    await preferenceStorage.setItem(PREFERENCE_KEY, preference);
    dispatch(languagePreferenceChanged(preference));
    const language = resolveLanguage(preference, locale.getLanguageCodes());
    if (language !== i18n.language) await locale.restartApp(getDirection(language));
  };
}

async function restartOnce({ locale, preferenceStorage }: Services, direction: Direction) {
  await preferenceStorage.setItem(PENDING_DIRECTION_KEY, direction);
  await locale.restartApp(direction);
}
