import { addLanguageListeners } from './language/listeners';
import { addLocationListeners } from './location/listeners';
import { addPlanListeners } from './plan/listeners';
import { addQueryListeners } from './queryListeners';
import { addReciterListeners } from './reciter/listeners';
import { addRecorderListeners } from './recorder/listeners';
import { addReminderListeners } from './reminders/listeners';
import { addRevocationListener } from './session/revocation';
import { addSyncListeners } from './sync/listeners';
import type { StartListening } from './types';
import { addWidgetListeners } from './widgets/listeners';

export function startListeners(startListening: StartListening): void {
  addPlanListeners(startListening);
  addQueryListeners(startListening);
  addWidgetListeners(startListening);
  addLanguageListeners(startListening);
  addLocationListeners(startListening);
  addRecorderListeners(startListening);
  addReciterListeners(startListening);
  addSyncListeners(startListening);
  addRevocationListener(startListening);
  addReminderListeners(startListening);
}
