import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MushafPage } from '../../mushaf/bundledPages';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text(),
  createdAt: integer().notNull(),
  isGuest: integer({ mode: 'boolean' }).notNull(),
  /** True for at most one user: the one whose rows the app shows. */
  isActive: integer({ mode: 'boolean' }).notNull(),
});

/** Deleting a user deletes every row that names the user in such a column. */
export const createUserIdColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const syncStates = sqliteTable('syncStates', {
  userId: createUserIdColumn().primaryKey(),
  epoch: text(),
  cursor: integer().notNull(),
  lastSyncedAt: integer(),
});

export const pageCache = sqliteTable('pageCache', {
  page: integer().primaryKey(),
  dataVersion: integer().notNull(),
  verses: text({ mode: 'json' }).$type<MushafPage['verses']>().notNull(),
  lines: text({ mode: 'json' }).$type<MushafPage['lines']>().notNull(),
  fetchedAt: integer().notNull(),
});

/** Totals of `revisionEntries` for each date. Only the triggers in `triggers.ts` write here. */
export const dailyTotals = sqliteTable(
  'dailyTotals',
  {
    userId: createUserIdColumn(),
    date: text().notNull(),
    /** Includes tombstones, which the other totals exclude. */
    rowCount: integer().notNull(),
    entryCount: integer().notNull(),
    /** Distinct pages. */
    pageCount: integer().notNull(),
    /** Entries whose duration counts towards averages. */
    timedEntryCount: integer().notNull(),
    timedDurationSec: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
