import { selectUser } from '../session/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectReplyRequest = (state: RootState) => state.coach.request;

export function selectCoachAccess(state: RootState): 'guest' | 'off' | 'on' {
  const user = selectUser(state);
  if (!user || user.isGuest) return 'guest';
  return selectSettings(state).coachEnabled ? 'on' : 'off';
}
