import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  type SQLiteColumn,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { createUserIdColumn } from './deviceTables';
import { type Mistake, RATINGS } from '../../domain/entries';
import { UPLOAD_STATES } from '../../domain/recordings';
import type { SettingKey, Settings } from '../../domain/settings';

const createSyncColumns = () => ({
  userId: createUserIdColumn(),
  updatedAt: integer().notNull(),
  /** Set on a tombstone, which is kept so that the deletion reaches other devices. */
  deletedAt: integer(),
  /** True until the server has this version of the row. */
  isDirty: integer({ mode: 'boolean' }).notNull(),
});

const createSyncIndexes = (
  tableName: string,
  { userId, isDirty }: Record<'userId' | 'isDirty', SQLiteColumn>,
  keyColumn: SQLiteColumn,
) => [
  primaryKey({ columns: [userId, keyColumn] }),
  index(`${tableName}_isDirty`).on(userId, isDirty),
];

const createNumberListColumn = () => text({ mode: 'json' }).$type<number[]>().notNull();

export const settings = sqliteTable(
  'settings',
  {
    key: text().$type<SettingKey>().notNull(),
    value: text({ mode: 'json' }).$type<Settings[SettingKey]>(),
    ...createSyncColumns(),
  },
  (table) => createSyncIndexes('settings', table, table.key),
);

export const memorizedPages = sqliteTable(
  'memorizedPages',
  {
    page: integer().notNull(),
    addedAt: text().notNull(),
    queueStartDate: text().notNull(),
    surahNumbers: createNumberListColumn(),
    ...createSyncColumns(),
  },
  (table) => createSyncIndexes('memorizedPages', table, table.page),
);

export const scheduleDays = sqliteTable(
  'scheduleDays',
  {
    date: text().notNull(),
    assignedPages: createNumberListColumn(),
    carriedPages: createNumberListColumn(),
    deferredPages: createNumberListColumn(),
    pagesToSkip: createNumberListColumn(),
    cursorPage: integer().notNull(),
    lastEntryDate: text(),
    lastEntryCount: integer().notNull(),
    ...createSyncColumns(),
  },
  (table) => createSyncIndexes('scheduleDays', table, table.date),
);

export const revisionEntries = sqliteTable(
  'revisionEntries',
  {
    id: text().notNull(),
    page: integer().notNull(),
    date: text().notNull(),
    startedAt: integer().notNull(),
    durationSec: integer().notNull(),
    rating: text({ enum: RATINGS }).notNull(),
    recordingId: text(),
    mistakes: text({ mode: 'json' }).$type<Mistake[]>().notNull(),
    ...createSyncColumns(),
  },
  (table) => [
    ...createSyncIndexes('revisionEntries', table, table.id),
    index('revisionEntries_date')
      .on(table.userId, table.date, table.startedAt)
      .where(sql`deletedAt is null`),
    index('revisionEntries_page')
      .on(table.userId, table.page, table.date, table.startedAt)
      .where(sql`deletedAt is null`),
  ],
);

export const recordings = sqliteTable(
  'recordings',
  {
    id: text().notNull(),
    page: integer().notNull(),
    durationSec: integer().notNull(),
    createdAt: integer().notNull(),
    remoteKey: text(),
    // The next three columns stay on the device.
    localUri: text(),
    uploadState: text({ enum: UPLOAD_STATES }).notNull(),
    isMarkedForBackup: integer({ mode: 'boolean' }).notNull(),
    ...createSyncColumns(),
  },
  (table) => [
    ...createSyncIndexes('recordings', table, table.id),
    index('recordings_createdAt').on(table.userId, table.createdAt),
  ],
);

export const coachMessages = sqliteTable(
  'coachMessages',
  {
    id: text().notNull(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    createdAt: integer().notNull(),
    ...createSyncColumns(),
  },
  (table) => [
    ...createSyncIndexes('coachMessages', table, table.id),
    index('coachMessages_createdAt')
      .on(table.userId, table.createdAt, table.id)
      .where(sql`deletedAt is null`),
  ],
);

export const pauses = sqliteTable(
  'pauses',
  {
    startDate: text().notNull(),
    resumeDate: text(),
    ...createSyncColumns(),
  },
  (table) => createSyncIndexes('pauses', table, table.startDate),
);
