import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showSaveFailure } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getThreadStatus } from '../../domain/coach/threadStatus';
import { askCoach, requestReply } from '../../store/coach/askThunks';
import { useGetCoachThreadInfiniteQuery } from '../../store/coach/queries';
import { selectReplyRequest } from '../../store/coach/selectors';
import { editQuestion } from '../../store/coach/threadThunks';
import { selectIsOnline } from '../../store/connectivity/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns the loaded messages (newest first), the thread's status and the user's actions. */
export function useCoachThread() {
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectReplyRequest);
  const isOnline = useAppSelector(selectIsOnline);
  const query = useGetCoachThreadInfiniteQuery();
  const messages = useMemo(() => query.data?.pages.flat(), [query.data]);
  const lastMessage = messages?.[0];

  const editAction = useAsyncAction(async () => {
    if (lastMessage) await dispatch(editQuestion(lastMessage)).catch(showSaveFailure);
  });

  return {
    messages,
    status: getThreadStatus(lastMessage, request, isOnline),
    hasLoadFailed: query.isError,
    reloadMessages: () => void query.refetch(),
    loadOlderMessages: () => {
      if (query.hasNextPage) void query.fetchNextPage();
    },
    askQuestion: (text: string) => {
      dispatch(askCoach(text)).then(announceReply, showSaveFailure);
    },
    retryLastQuestion: () => {
      if (lastMessage) void dispatch(requestReply(lastMessage)).then(announceReply);
    },
    editLastQuestion: () => void editAction.run(),
  };
}

function announceReply(reply: string | null): void {
  if (reply !== null) AccessibilityInfo.announceForAccessibility(reply);
}
