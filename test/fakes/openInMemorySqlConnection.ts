import initSqlJs from 'sql.js';

import type { SqlConnection } from '../../src/services/sqlConnection';

interface InMemorySqlConnection extends SqlConnection {
  /** Returns the database as the bytes of a SQLite file. */
  exportFile(): Uint8Array;
}

/** Opens a real SQLite database in memory: an empty one, or a copy of `fileContents`. */
export async function openInMemorySqlConnection(
  fileContents?: Uint8Array,
): Promise<InMemorySqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileContents);
  return {
    async execute(script) {
      database.exec(script);
    },
    query: async (statement, parameters) => database.exec(statement, parameters)[0]?.values ?? [],
    close: async () => database.close(),
    exportFile: () => database.export(),
  };
}
