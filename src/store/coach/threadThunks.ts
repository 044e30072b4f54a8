import { draftChanged, selectDraft } from './draftSlice';
import { coachThreadChanged } from './events';
import { coachQueries } from './queries';
import { deleteAllCoachMessages, deleteCoachMessage } from '../../db/repositories/coachMessages';
import type { WriteScope } from '../../db/scope';
import type { CoachMessage } from '../../domain/coach/messages';
import type { AppThunk } from '../types';
import { writeUserData } from '../userData/thunks';

/** Runs `write` in one transaction, then has the thread read again and synced. */
export function commitThreadChange<Result>(
  write: (scope: WriteScope) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const result = await dispatch(writeUserData(write));
    dispatch(coachThreadChanged());
    dispatch(coachQueries.util.invalidateTags(['CoachThread']));
    return result;
  };
}

export function clearThread(): AppThunk<Promise<void>> {
  return commitThreadChange(deleteAllCoachMessages);
}

/** Moves an unanswered question from the thread to the start of the draft. */
export function editQuestion(question: CoachMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(commitThreadChange((scope) => deleteCoachMessage(scope, question.id)));
    dispatch(draftChanged(`${question.text}\n${selectDraft(getState())}`.trim()));
  };
}
