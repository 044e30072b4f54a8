import { setUses24HourClock } from '../../i18n/format';
import { appForegrounded } from '../appEvents';
import type { StartListening } from '../types';

/** The system restarts the app for a new language, but not for a new clock format. */
export function addLanguageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { extra }) => setUses24HourClock(extra.services.locale.uses24HourClock()),
  });
}
