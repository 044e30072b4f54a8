import { useCallback, useState } from 'react';

import { addDays } from '../../../domain/dates';
import { togglePages } from '../../../domain/pageLog';
import { useAppSelector } from '../../../store/hooks';
import { useGetRemainingPagesQuery } from '../../../store/plan/queries';
import { selectRemainingPages, selectTodayDate } from '../../../store/plan/selectors';

const NO_PAGES: number[] = [];

export type LogDraft = ReturnType<typeof useLogDraft>;

/** The date and the pages to log. Until the user edits it, the selection is that date's due pages. */
export function useLogDraft() {
  const today = useAppSelector(selectTodayDate);
  const yesterday = addDays(today, -1);
  const [selectedDate, setDate] = useState(today);
  // The screen can stay open in the background until `selectedDate` is neither of the two.
  const date = selectedDate < today ? yesterday : today;
  const isToday = date === today;
  const [editedSelection, setSelectedPages] = useState<number[] | null>(null);

  const todayPages = useAppSelector(selectRemainingPages);
  // Yesterday is read in advance, so that its tab opens with its pages.
  const yesterdayQuery = useGetRemainingPagesQuery(yesterday);
  const duePages = isToday ? todayPages : (yesterdayQuery.currentData ?? NO_PAGES);

  const toggleSelection = useCallback(
    (pages: number[]) => setSelectedPages((current) => togglePages(current ?? duePages, pages)),
    [duePages],
  );

  return {
    today,
    yesterday,
    date,
    isToday,
    setDate,
    duePages,
    hasReadFailed: !isToday && yesterdayQuery.isError,
    retryRead: yesterdayQuery.refetch,
    selectedPages: editedSelection ?? duePages,
    hasEditedSelection: editedSelection !== null && editedSelection.length > 0,
    setSelectedPages,
    toggleSelection,
  };
}
