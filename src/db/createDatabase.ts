import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations } from './applyMigrations';
import { runTransaction } from './runTransaction';
import type { OpenSqlConnection, SqlConnection } from '../services/sqlConnection';

/** Drizzle's query builder. It is valid only until the task that received it settles. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type Task<Result> = (db: Queryable) => PromiseLike<Result>;

/**
 * Tasks run one at a time, in the order of the calls, so each sees a consistent database.
 * A task must not await another `read` or `transaction`: that would deadlock. Its queries must not
 * overlap either, because on Android expo-modules-core reads its object registry without a lock.
 */
export interface Database {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Commits all of the task's writes, or none of them if it rejects. */
  transaction<Result>(task: Task<Result>): Promise<Result>;
}

/** The first task opens and migrates the database. If that fails, the next task tries again. */
export function createDatabase(openConnection: OpenSqlConnection): Database {
  let connection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: (connection: SqlConnection) => PromiseLike<Result>) {
    const result = queueTail.then(async () => {
      connection ??= await openMigratedConnection(openConnection);
      return task(connection);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (task) => enqueueTask((connection) => task(createQueryable(connection))),
    transaction: (task) =>
      enqueueTask((connection) =>
        runTransaction(connection, () => task(createQueryable(connection))),
      ),
  };
}

async function openMigratedConnection(openConnection: OpenSqlConnection): Promise<SqlConnection> {
  const connection = await openConnection();
  try {
    // `cache_size` is in KiB. A bulk write of entries touches one index leaf per Mushaf page, and
    // these do not fit in the default 2 MB.
    await connection.execute(
      'pragma journal_mode = wal; pragma cache_size = -16000; pragma temp_store = memory',
    );
    await applyMigrations(connection);
    // Enabled last, because a migration that rebuilds `users` would cascade to every row.
    await connection.execute('pragma foreign_keys = on');
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

function createQueryable(connection: SqlConnection): Queryable {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, Drizzle expects the first row or `undefined`, although its type requires an array.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
