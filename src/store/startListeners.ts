import { addPlanListeners } from './plan/listeners';
import { addQueryListeners } from './queryListeners';
import type { StartListening } from './types';
import { addReminderListeners } from './reminders/listeners';

export function startListeners(startListening: StartListening): void {
  addPlanListeners(startListening);
  addQueryListeners(startListening);
  addReminderListeners(startListening);
}
