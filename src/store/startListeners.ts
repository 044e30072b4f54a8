import { addPlanListeners } from './plan/listeners';
import { addQueryListeners } from './queryListeners';
import type { StartListening } from './types';
import { addReminderListeners } from './reminders/listeners';
import { addSyncListeners } from './sync/listeners';

export function startListeners(startListening: StartListening): void {
  addPlanListeners(startListening);
  addQueryListeners(startListening);
  addSyncListeners(startListening);
  addReminderListeners(startListening);
}
