export const MAX_PLAY_COUNT = 10;

export interface PageVerse {
  page: number;
  verseKey: string;
}

/** Includes both ends. */
export interface VerseRange {
  first: PageVerse;
  last: PageVerse;
}

/** `ayah` repeats each ayah of the page before the next. A `playCount` of `null` never ends. */
export type Repeat = { playCount: number | null } & (
  { scope: 'page' | 'ayah' } | { scope: 'range'; range: VerseRange }
);

export const NO_REPEAT: Repeat = { scope: 'page', playCount: 1 };

export interface PlaybackQueue {
  verses: PageVerse[];
  repeat: Repeat;
}

export interface Cursor {
  verseIndex: number;
  /** Counts from 1 the plays of the ayah, or of the whole queue, as `repeat.scope` says. */
  playNumber: number;
}

export const INITIAL_CURSOR: Cursor = { verseIndex: 0, playNumber: 1 };

export function isRepeatActive({ scope, playCount }: Repeat): boolean {
  return scope === 'range' || playCount !== 1;
}

/** Returns what plays when the ayah at `cursor` ends, or `null` at the end of the queue. */
export function advanceCursor(queue: PlaybackQueue, cursor: Cursor): Cursor | null {
  if (queue.repeat.scope === 'ayah' && hasPlaysLeft(queue, cursor)) {
    return { ...cursor, playNumber: cursor.playNumber + 1 };
  }
  return skipToNextVerse(queue, cursor);
}

/** As `advanceCursor`, without the current ayah's remaining repeats. */
export function skipToNextVerse(queue: PlaybackQueue, cursor: Cursor): Cursor | null {
  const verseIndex = cursor.verseIndex + 1;
  if (verseIndex < queue.verses.length) return moveCursor(queue, cursor, verseIndex);
  const shouldRestart = queue.repeat.scope !== 'ayah' && hasPlaysLeft(queue, cursor);
  return shouldRestart ? { verseIndex: 0, playNumber: cursor.playNumber + 1 } : null;
}

/** The first ayah of the queue starts again. */
export function skipToPreviousVerse(queue: PlaybackQueue, cursor: Cursor): Cursor {
  return moveCursor(queue, cursor, Math.max(0, cursor.verseIndex - 1));
}

export function moveCursor(queue: PlaybackQueue, cursor: Cursor, verseIndex: number): Cursor {
  return { verseIndex, playNumber: queue.repeat.scope === 'ayah' ? 1 : cursor.playNumber };
}

function hasPlaysLeft({ repeat }: PlaybackQueue, { playNumber }: Cursor): boolean {
  return repeat.playCount === null || playNumber < repeat.playCount;
}
