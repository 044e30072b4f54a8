export interface AudioSegment {
  kind: 'ayah' | 'basmala';
  /** For a basmala, the ayah after it. */
  verseKey: string;
  startMs: number;
  endMs: number;
}

/** An ayah's offsets in its page's audio file. */
export interface VerseTiming {
  /** The start of the basmala before the ayah, or else `ayahStartMs`. */
  startMs: number;
  ayahStartMs: number;
  endMs: number;
}

export type TimingsByVerseKey = Record<string, VerseTiming>;

/** `segments` must be in playback order. */
export function buildVerseTimings(segments: AudioSegment[]): TimingsByVerseKey {
  const timings: TimingsByVerseKey = {};
  for (const { verseKey, startMs, endMs } of segments) {
    const basmalaStartMs = timings[verseKey]?.startMs;
    timings[verseKey] = { startMs: basmalaStartMs ?? startMs, ayahStartMs: startMs, endMs };
  }
  return timings;
}
