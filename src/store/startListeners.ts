import { addPlanListeners } from './plan/listeners';
import { addQueryListeners } from './queryListeners';
import type { StartListening } from './types';

export function startListeners(startListening: StartListening): void {
  addPlanListeners(startListening);
  addQueryListeners(startListening);
}
