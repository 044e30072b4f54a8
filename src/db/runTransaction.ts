import type { SqlConnection } from '../services/sqlConnection';

/** Commits the statements that `task` runs on `connection`, or none of them if it rejects. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => PromiseLike<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await task();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and this one fails.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}
