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
import { setSystemDirection } from '../../i18n/systemDirection';
import type { Services } from '../../services/services';
import type { AppThunk } from '../types';

const PREFERENCE_KEY = 'language';
/** The direction of an automatic restart that has not taken effect yet. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

/** Activates the language. Call it first at start-up, since it may restart the app. */
export function loadLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { locale, preferenceStorage } = services;
    const preference = parseLanguagePreference(await preferenceStorage.getItem(PREFERENCE_KEY));
    const languageCodes = locale.getLanguageCodes();
    const language = resolveLanguage(preference, languageCodes);
    setSystemDirection(getDirection(resolveLanguage('system', languageCodes)));
    setUses24HourClock(locale.uses24HourClock());
    await activateLanguage(language);
    dispatch(languagePreferenceChanged(preference));
    // On a full disk, the wrong direction is better than an app that does not open.
    await alignLayoutDirection(services, getDirection(language)).catch(console.warn);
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

/** Restarts if the native layout has another direction, unless that restart has had no effect. */
async function alignLayoutDirection({ locale, preferenceStorage }: Services, direction: Direction) {
  const pendingDirection: unknown = await preferenceStorage.getItem(PENDING_DIRECTION_KEY);
  if (direction === locale.getLayoutDirection()) {
    if (pendingDirection) await preferenceStorage.removeItem(PENDING_DIRECTION_KEY);
  } else if (direction !== pendingDirection) {
    await preferenceStorage.setItem(PENDING_DIRECTION_KEY, direction);
    await locale.restartApp(direction);
  }
}
