import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AccountApiClient } from '../api/createApiClient';
import type { components } from '../api/schema';
import type { SyncedTable, SyncedTableName } from '../db/schema';
import type { ReadScope, WriteScope } from '../db/scope';
import type { Services } from '../services/services';

/** One version of a row, as the server and an export file hold it. */
export type Change = components['schemas']['Change'];

/** How the rows of one table sync. */
export interface TableRules {
  name: SyncedTableName;
  table: SyncedTable;
  /** Identifies a row among those of one user. */
  keyColumn: SQLiteColumn;
  /** Selects the `row` of a change. */
  sharedFields: Record<string, SQLiteColumn | SQL>;
  /** Matches the rows that are pushed. The default is all rows. */
  isShared?: SQL;
  /** Returns the values of a received row's device-only columns. */
  getDeviceValues?: (row: Change['row']) => object;
  /** Assignments that replace the plain overwrite when a received row is already stored. */
  conflictValues?: Record<string, SQL>;
}

/** A signed-in user's token and rows. They stay paired, even if the active user changes. */
export interface AccountContext {
  api: AccountApiClient;
  token: string;
  userId: string;
  services: Pick<Services, 'apiUrl' | 'fileStore'>;
  read<Result>(task: (scope: ReadScope) => PromiseLike<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (scope: WriteScope) => PromiseLike<Result>): Promise<Result>;
}
