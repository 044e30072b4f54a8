// No limit here is looser than the server's, because an imported row must be able to sync.
import * as v from 'valibot';

import { EXPORT_FORMAT, EXPORT_VERSION } from './format';
import { isWithinLengthLimit } from '../../domain/coach/messages';
import { RATINGS } from '../../domain/entries';
import type { MarkedPage } from '../../domain/memorizedPages';
import { PAGE_COUNT } from '../../domain/mushaf/juz';
import { MAX_ADJUSTMENT_MINUTES } from '../../domain/prayer/types';
import {
  ASR_MADHABS,
  CALC_METHODS,
  MAX_CYCLE_DAYS,
  MIN_CYCLE_DAYS,
  type SettingKey,
  type Settings,
} from '../../domain/settings';
import { getPagePortion } from '../../mushaf/pageIndex';
import type { Change } from '../types';

type Schema<Output> = v.GenericSchema<unknown, Output>;

type ExportedTables = {
  [Name in Exclude<Change['table'], 'recordings'>]: Extract<Change, { table: Name }>['row'][];
};

function createIntegerSchema(min: number, max = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** The range allows for a wrong clock, but not for a date that would take minutes to plan from. */
function isSupportedDate(text: string): boolean {
  return text >= '1969' && text < '2200' && new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

function hasValidSurahs(markedPage: MarkedPage): boolean {
  const pageSurahNumbers = getPagePortion(markedPage.page).surahNumbers;
  const { surahNumbers } = markedPage;
  return surahNumbers.length > 0 && surahNumbers.every((surah) => pageSurahNumbers.includes(surah));
}

const date = v.pipe(v.string(), v.check(isSupportedDate));
const instant = createIntegerSchema(0, Date.parse('2200-01-01'));
const count = createIntegerSchema(0);
const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const page = createIntegerSchema(1, PAGE_COUNT);
const pages = v.pipe(v.array(page), v.maxLength(PAGE_COUNT));
const minutes = createIntegerSchema(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES);
const versionFields = { updatedAt: instant, deletedAt: v.nullable(instant) };

const settingValues: { [Key in SettingKey]: Schema<Settings[Key]> } = {
  cycleDays: createIntegerSchema(MIN_CYCLE_DAYS, MAX_CYCLE_DAYS),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  calcMethod: v.picklist(CALC_METHODS),
  asrMadhab: v.picklist(ASR_MADHABS),
  prayerAdjustments: v.object({
    fajr: minutes,
    dhuhr: minutes,
    asr: minutes,
    maghrib: minutes,
    isha: minutes,
  }),
  reciterId: v.nullable(createIntegerSchema(0, 2 ** 31 - 1)),
  coachEnabled: v.boolean(),
  backupEnabled: v.boolean(),
  continueFrom: v.nullable(v.object({ page, date })),
};

const setting = v.variant(
  'key',
  Object.entries(settingValues).map(([key, value]) =>
    v.object({ key: v.literal(key as SettingKey), value, ...versionFields }),
  ),
);

const memorizedPage = v.pipe(
  v.object({
    page,
    addedAt: date,
    queueStartDate: date,
    surahNumbers: v.pipe(v.array(v.number()), v.maxLength(114)),
    ...versionFields,
  }),
  v.forward(
    v.check((row) => hasValidSurahs(row)),
    ['surahNumbers'],
  ),
);

const pause = v.object({ startDate: date, resumeDate: v.nullable(date), ...versionFields });

const mistake = v.object({
  verseKey: v.pipe(v.string(), v.regex(/^[1-9]\d{0,2}:[1-9]\d{0,2}$/)),
  wordIndex: createIntegerSchema(0, 255),
});

const revisionEntry = v.object({
  id: uuid,
  page,
  date,
  startedAt: instant,
  durationSec: count,
  rating: v.picklist(RATINGS),
  recordingId: v.nullable(uuid),
  mistakes: v.pipe(v.array(mistake), v.maxLength(255)),
  ...versionFields,
});

const scheduleDay = v.object({
  date,
  assignedPages: pages,
  carriedPages: pages,
  deferredPages: pages,
  pagesToSkip: pages,
  cursorPage: createIntegerSchema(0, PAGE_COUNT),
  lastEntryDate: v.nullable(date),
  lastEntryCount: count,
  ...versionFields,
});

const coachMessage = v.pipe(
  v.object({
    id: uuid,
    role: v.picklist(['user', 'assistant']),
    text: v.string(),
    createdAt: instant,
    ...versionFields,
  }),
  v.forward(
    v.check((row) => isWithinLengthLimit(row)),
    ['text'],
  ),
);

const tables: Schema<ExportedTables> = v.object({
  settings: v.array(setting),
  memorizedPages: v.array(memorizedPage),
  pauses: v.array(pause),
  revisionEntries: v.array(revisionEntry),
  scheduleDays: v.array(scheduleDay),
  coachMessages: v.array(coachMessage),
});

/** The fields that every version of the format has. */
export const headerSchema = v.object({
  format: v.literal(EXPORT_FORMAT),
  version: v.optional(v.unknown()),
});

export const exportFileSchema = v.object({ version: v.literal(EXPORT_VERSION), tables });
