// targets/widget/WidgetTimeline.swift declares the same types; a test compares them.

export type HexColor = `#${string}`;

/** All that the widgets show. They select an entry, and calculate and translate nothing. */
export interface WidgetTimeline {
  isRtl: boolean;
  colors: WidgetColors;
  /** Shown in place of an entry's missing `prayer`. */
  noLocationText: string;
  /** In order of time. The last one asks the user to open the app. */
  entries: WidgetEntry[];
}

export interface WidgetColors {
  gradientStart: HexColor;
  gradientEnd: HexColor;
  accent: HexColor;
  text: HexColor;
  textMuted: HexColor;
}

export interface WidgetEntry {
  /** In epoch milliseconds. The entry is current until the next one starts. */
  startsAt: number;
  /** `Next page` */
  caption: string;
  /** `586 · At-Takwir` */
  headline: string;
  /** `2/6 · Asr 13:53 · 119°` */
  inlineText: string;
  accessibilityLabel: string;
  /** `null` in the entry that asks the user to open the app. */
  progress: WidgetProgress | null;
  /** `null` also while no location is set. */
  prayer: WidgetPrayer | null;
}

export interface WidgetProgress {
  isPaused: boolean;
  /** Done over assigned, from 0 to 1. */
  fraction: number;
  /** `2/6` */
  ratioText: string;
  /** `4 pages to go`, for a layout with a ring. */
  statusText: string;
  /** `2 of 6 pages`, for a layout without a ring. */
  countText: string;
}

export interface WidgetPrayer {
  /** `Asr` */
  name: string;
  /** `13:53` */
  timeText: string;
  /** `Qibla` */
  qiblaLabel: string;
  /** In degrees clockwise from true north. */
  bearing: number;
  /** `119°` */
  bearingText: string;
}

/** Returns the entry to show at `now`. Before the first entry, as past the end, it is the last. */
export function selectCurrentEntry({ entries }: WidgetTimeline, now: number): WidgetEntry {
  const entry = entries.filter(({ startsAt }) => startsAt <= now).at(-1) ?? entries.at(-1);
  if (!entry) throw new RangeError('timeline.entries is empty');
  return entry;
}
