import { advanceCursor, type Cursor, type PlaybackQueue, skipToPreviousVerse } from './queue';
import { STATUS_INTERVAL_MS } from './statusInterval';
import type { TimingsByVerseKey, VerseTiming } from './timings';

/** A position this far before the ayah is the user's seek on the lock screen, not imprecision. */
const SEEK_TOLERANCE_MS = 500;

type PlaybackStep =
  /** No seek is needed: the file is playing the ayah at `cursor`. */
  | { kind: 'continue'; cursor: Cursor; isBasmala: boolean }
  /** The player must move to the start of `cursor`, which may be in another page's file. */
  | { kind: 'seek'; cursor: Cursor }
  | { kind: 'finish' };

interface Playback {
  queue: PlaybackQueue;
  cursor: Cursor;
  /** The timings of the file that is playing. */
  timings: TimingsByVerseKey;
}

/** Decides what the player does next, from the position that it reported. */
export function getPlaybackStep(
  { queue, cursor, timings }: Playback,
  { positionMs, hasFileEnded }: { positionMs: number; hasFileEnded: boolean },
): PlaybackStep {
  const findTiming = ({ verseIndex }: Cursor) => timings[queue.verses[verseIndex]?.verseKey ?? ''];
  const continueAt = (target: Cursor, { startMs, ayahStartMs }: VerseTiming): PlaybackStep => ({
    kind: 'continue',
    cursor: target,
    isBasmala: startMs < ayahStartMs && positionMs < ayahStartMs - STATUS_INTERVAL_MS,
  });

  const timing = findTiming(cursor);
  if (!timing) return { kind: 'finish' };

  if (positionMs < timing.startMs - SEEK_TOLERANCE_MS && !hasFileEnded) {
    const previous = skipToPreviousVerse(queue, cursor);
    const previousTiming = findTiming(previous);
    return previousTiming?.endMs === timing.startMs
      ? continueAt(previous, previousTiming)
      : { kind: 'seek', cursor };
  }

  // Waiting for the next status would let the start of the following ayah be heard.
  const isEnding = hasFileEnded || positionMs >= timing.endMs - STATUS_INTERVAL_MS;
  if (!isEnding) return continueAt(cursor, timing);

  const next = advanceCursor(queue, cursor);
  if (!next) return { kind: 'finish' };
  const nextTiming = findTiming(next);
  return nextTiming?.startMs === timing.endMs && !hasFileEnded
    ? continueAt(next, nextTiming)
    : { kind: 'seek', cursor: next };
}

/** A repeated ayah has its basmala only the first time. */
export function getStartMs(queue: PlaybackQueue, cursor: Cursor, timing: VerseTiming): number {
  const isAyahRepeat = queue.repeat.scope === 'ayah' && cursor.playNumber > 1;
  return isAyahRepeat ? timing.ayahStartMs : timing.startMs;
}
