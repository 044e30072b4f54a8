import * as z from 'zod/mini';

import { EXPORT_FORMAT, EXPORT_VERSION } from './format';
import { RATINGS } from '../../domain/entries';
import { PAGE_COUNT } from '../../domain/mushaf/juz';
import {
  ASR_MADHABS,
  CALC_METHODS,
  MAX_CYCLE_DAYS,
  MIN_CYCLE_DAYS,
  type SettingKey,
  type Settings,
} from '../../domain/settings';
import type { Change } from '../types';

export type ExportedTableName = Exclude<Change['table'], 'recordings'>;

type ExportedTables = { [Name in ExportedTableName]: Extract<Change, { table: Name }>['row'][] };

const createIntegerSchema = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));

// These bounds allow for a wrong clock, but not for a date that would take minutes to plan from.
const instant = createIntegerSchema(0, Date.parse('2200-01-01'));
const date = z.iso.date().check(z.refine((text) => text >= '1969' && text < '2200'));

const count = z.int().check(z.gte(0));
const uuid = z.guid().check(z.toLowerCase());
const page = createIntegerSchema(1, PAGE_COUNT);
const pages = z.array(page).check(z.maxLength(PAGE_COUNT));
const minutes = createIntegerSchema(-60, 60);
const versionFields = { updatedAt: instant, deletedAt: z.nullable(instant) };

function createSettingSchema<Key extends SettingKey>(
  key: Key,
  value: z.ZodMiniType<Settings[Key]>,
) {
  return z.object({ key: z.literal(key), value, ...versionFields });
}

const setting = z.discriminatedUnion('key', [
  createSettingSchema('cycleDays', createIntegerSchema(MIN_CYCLE_DAYS, MAX_CYCLE_DAYS)),
  createSettingSchema(
    'reminderTime',
    z.nullable(z.iso.time({ precision: z.TimePrecision.Minute })),
  ),
  createSettingSchema('calcMethod', z.enum(CALC_METHODS)),
  createSettingSchema('asrMadhab', z.enum(ASR_MADHABS)),
  createSettingSchema(
    'prayerAdjustments',
    z.object({ fajr: minutes, dhuhr: minutes, asr: minutes, maghrib: minutes, isha: minutes }),
  ),
  createSettingSchema('reciterId', z.nullable(count)),
  createSettingSchema('coachEnabled', z.boolean()),
  createSettingSchema('backupEnabled', z.boolean()),
  createSettingSchema('continueFrom', z.nullable(z.object({ page, date }))),
]);

const memorizedPage = z.object({
  page,
  addedAt: date,
  queueStartDate: date,
  surahNumbers: z.array(createIntegerSchema(1, 114)),
  ...versionFields,
});

const pause = z.object({ startDate: date, resumeDate: z.nullable(date), ...versionFields });

const mistake = z.object({
  verseKey: z.string().check(z.regex(/^[1-9]\d{0,2}:[1-9]\d{0,2}$/)),
  wordIndex: createIntegerSchema(0, 255),
});

const revisionEntry = z.object({
  id: uuid,
  page,
  date,
  startedAt: instant,
  durationSec: count,
  rating: z.enum(RATINGS),
  recordingId: z.nullable(uuid),
  mistakes: z.array(mistake),
  ...versionFields,
});

const scheduleDay = z.object({
  date,
  assignedPages: pages,
  carriedPages: pages,
  deferredPages: pages,
  pagesToSkip: pages,
  cursorPage: createIntegerSchema(0, PAGE_COUNT),
  lastEntryDate: z.nullable(date),
  lastEntryCount: count,
  ...versionFields,
});

const coachMessage = z.object({
  id: uuid,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  createdAt: instant,
  ...versionFields,
});

const tables: z.ZodMiniType<ExportedTables> = z.object({
  settings: z.array(setting),
  memorizedPages: z.array(memorizedPage),
  pauses: z.array(pause),
  revisionEntries: z.array(revisionEntry),
  scheduleDays: z.array(scheduleDay),
  coachMessages: z.array(coachMessage),
});

/** The fields that every version of the format has. */
export const headerSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.optional(z.unknown()),
});

export const exportFileSchema = z.object({ version: z.literal(EXPORT_VERSION), tables });
