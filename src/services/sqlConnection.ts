import { openDatabaseAsync } from 'expo-sqlite';

type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement, and returns each row as an array of its column values. */
  query(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export type OpenSqlConnection = () => Promise<SqlConnection>;

export const openDeviceSqlConnection: OpenSqlConnection = async () => {
  // On Android, a shared connection is closed when any one of its handles is garbage-collected.
  const database = await openDatabaseAsync('dawr.db', { useNewConnection: true });
  return {
    execute: (script) => database.execAsync(script),
    async query(statement, parameters) {
      const prepared = await database.prepareAsync(statement);
      try {
        const result = await prepared.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await prepared.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
};
