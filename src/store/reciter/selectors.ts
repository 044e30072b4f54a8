import { createSelector } from '@reduxjs/toolkit';

import { parseVerseKey } from '../../domain/mushaf/verseKey';
import type { PageVerse } from '../../domain/reciter/queue';
import { getBundledPage } from '../../mushaf/bundledPages';
import { selectMemorizedPage } from '../plan/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

export const selectReciters = (state: RootState) => state.reciterPreferences.reciters;
export const selectSpeed = (state: RootState) => state.reciterPreferences.speed;

/** The user's choice, or else the server's first reciter. */
export function selectReciter(state: RootState) {
  const reciters = selectReciters(state);
  return reciters.find(({ id }) => id === selectSettings(state).reciterId) ?? reciters[0] ?? null;
}

export const selectPlayback = (state: RootState) => state.reciterPlayback;
export const selectPlaybackStatus = (state: RootState) => selectPlayback(state).status;

function selectCurrentVerseKey(state: RootState): string | null {
  const { status, queue, cursor } = selectPlayback(state);
  const hasStarted = status === 'playing' || status === 'paused';
  return hasStarted ? (queue.verses[cursor.verseIndex]?.verseKey ?? null) : null;
}

export const selectPlayingVerseKey = (state: RootState) =>
  selectPlayback(state).isBasmala ? null : selectCurrentVerseKey(state);

export function selectPlayingBasmalaSurah(state: RootState): number | null {
  const verseKey = selectCurrentVerseKey(state);
  return verseKey && selectPlayback(state).isBasmala ? parseVerseKey(verseKey).surahNumber : null;
}

/** The ayahs that the reciter plays: of a memorized page, only those of its memorized surahs. */
export const selectRecitedVerses = createSelector(
  [
    (_state: RootState, page: number) => page,
    (state: RootState, page: number) => selectMemorizedPage(state, page)?.surahNumbers,
  ],
  (page, surahNumbers): PageVerse[] =>
    getBundledPage(page)
      .verses.filter(
        ({ verseKey }) => surahNumbers?.includes(parseVerseKey(verseKey).surahNumber) ?? true,
      )
      .map(({ verseKey }) => ({ page, verseKey })),
);
