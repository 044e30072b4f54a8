import { draftChanged, selectDraft } from './draftSlice';
import { buildHelpText } from './helpText';
import { toReplyFailure } from './replyFailure';
import { selectCoachAccess, selectReplyRequest } from './selectors';
import { replyFailed, replyRequested } from './slice';
import { commitThreadChange } from './threadThunks';
import { unwrapResponse } from '../../api/unwrapResponse';
import { appendQuestion, listCoachMessages, saveReply } from '../../db/repositories/coachMessages';
import { listEntries } from '../../db/repositories/revisionEntries';
import { type CoachMessage, isValidQuestion } from '../../domain/coach/messages';
import {
  buildCoachSummary,
  listSentMessages,
  MAX_SENT_MESSAGE_COUNT,
  SUMMARY_DAY_COUNT,
} from '../../domain/coach/request';
import { getTrailingRange } from '../../domain/dates';
import { selectMemorizedPages, selectStreak, selectTodayDate } from '../plan/selectors';
import { callAccountApi } from '../session/callAccountApi';
import type { AppThunk } from '../types';

/**
 * Saves the question, so that it survives a failure or a restart, then calls `requestReply`.
 * Rejects only if the question could not be saved.
 */
export function askCoach(text: string): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    if (selectCoachAccess(getState()) !== 'on' || !isValidQuestion(text)) return null;

    const content = { id: services.createId(), text: text.trim() };
    const question = await dispatch(commitThreadChange((scope) => appendQuestion(scope, content)));
    if (!question) return null;

    if (selectDraft(getState()) === text) dispatch(draftChanged(''));
    return dispatch(requestReply(question));
  };
}

/** Resolves with the saved reply, or with `null` after recording the failure in the store. */
export function requestReply(question: CoachMessage): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const questionId = question.id;
    const request = selectReplyRequest(getState());
    const isAlreadyRequested = request?.questionId === questionId && !request.failure;
    if (isAlreadyRequested) return null;
    dispatch(replyRequested({ questionId }));

    try {
      const reply = { id: services.createId(), text: await dispatch(fetchReply(question)) };
      const isSaved = await dispatch(
        commitThreadChange((scope) => saveReply(scope, questionId, reply)),
      );
      return isSaved ? reply.text : null;
    } catch (error) {
      dispatch(replyFailed({ questionId, failure: toReplyFailure(error, services.clock.now()) }));
      return null;
    }
  };
}

function fetchReply(question: CoachMessage): AppThunk<Promise<string>> {
  return (dispatch, getState) => {
    const state = getState();
    const summaryRange = getTrailingRange(selectTodayDate(state), SUMMARY_DAY_COUNT);
    return dispatch(
      callAccountApi(async ({ api, read }) => {
        const progress = {
          memorizedPages: selectMemorizedPages(state),
          recentEntries: await read((scope) => listEntries(scope, summaryRange)),
          currentStreak: selectStreak(state).current,
        };
        const summary = buildCoachSummary(progress, buildHelpText());
        const earlierMessages = await read((scope) =>
          listCoachMessages(scope, { limit: MAX_SENT_MESSAGE_COUNT, before: question }),
        );
        const messages = listSentMessages([...earlierMessages.reverse(), question]);
        const reply = await unwrapResponse(api.POST('/coach', { body: { summary, messages } }));
        return reply.text;
      }),
    );
  };
}
