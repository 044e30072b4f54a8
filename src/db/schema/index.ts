import type * as syncedTables from './syncedTables';

export * from './deviceTables';
export * from './syncedTables';

export type SyncedTableName = keyof typeof syncedTables;
export type SyncedTable = (typeof syncedTables)[SyncedTableName];
