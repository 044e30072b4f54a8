import type { LocalDate, LocalTime } from './dates';

export const MIN_CYCLE_DAYS = 1;
export const MAX_CYCLE_DAYS = 60;
export const DEFAULT_REMINDER_TIME: LocalTime = '06:30';

export const CALC_METHODS = ['MWL', 'ISNA', 'Egypt', 'UmmAlQura', 'Karachi'] as const;
export type CalcMethod = (typeof CALC_METHODS)[number];

export const ASR_MADHABS = ['standard', 'hanafi'] as const;
export type AsrMadhab = (typeof ASR_MADHABS)[number];

/** Minutes added to each calculated prayer time. */
export type PrayerAdjustments = Record<'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha', number>;

/** Restarts the rotation at `page` on the first day that is planned on or after `date`. */
interface ContinueFrom {
  page: number;
  date: LocalDate;
}

/** The settings that belong to a user and sync. Device preferences are stored separately. */
export interface Settings {
  cycleDays: number;
  /** `null` turns reminders off. */
  reminderTime: LocalTime | null;
  calcMethod: CalcMethod;
  asrMadhab: AsrMadhab;
  prayerAdjustments: PrayerAdjustments;
  /** `null` selects the server's first reciter. */
  reciterId: number | null;
  coachEnabled: boolean;
  backupEnabled: boolean;
  continueFrom: ContinueFrom | null;
}

export type SettingKey = keyof Settings;

export const DEFAULT_SETTINGS: Settings = {
  cycleDays: 7,
  reminderTime: DEFAULT_REMINDER_TIME,
  calcMethod: 'MWL',
  asrMadhab: 'standard',
  prayerAdjustments: { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 },
  reciterId: null,
  coachEnabled: false,
  backupEnabled: false,
  continueFrom: null,
};

export function assertCycleDays(cycleDays: number): void {
  if (!Number.isInteger(cycleDays) || cycleDays < MIN_CYCLE_DAYS || cycleDays > MAX_CYCLE_DAYS) {
    throw new RangeError(
      `cycleDays must be an integer from ${MIN_CYCLE_DAYS} to ${MAX_CYCLE_DAYS}, got ${cycleDays}`,
    );
  }
}
