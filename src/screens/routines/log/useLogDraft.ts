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
  const [date, setDate] = useState(today);
  const [editedSelection, setSelectedPages] = useState<number[] | null>(null);

  const todayPages = useAppSelector(selectRemainingPages);
  // Yesterday is read in advance, so that its tab opens with its pages.
  const { currentData: pastPages = NO_PAGES } = useGetRemainingPagesQuery(
    date === today ? addDays(today, -1) : date,
  );
  const duePages = date === today ? todayPages : pastPages;

  const toggleSelection = useCallback(
    (pages: number[]) => setSelectedPages((current) => togglePages(current ?? duePages, pages)),
    [duePages],
  );

  return {
    date,
    setDate,
    duePages,
    selectedPages: editedSelection ?? duePages,
    setSelectedPages,
    toggleSelection,
  };
}
