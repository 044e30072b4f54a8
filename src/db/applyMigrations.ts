import migrationScripts from './migrations/scripts.json';
import { runTransaction } from './runTransaction';
import { TRIGGERS_SCRIPT } from './triggers';
import type { SqlConnection } from '../services/sqlConnection';

/** Applies the pending migrations in one transaction. `user_version` counts the applied ones. */
export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.query('pragma user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrationScripts.length) {
    throw new Error(`user_version must be at most ${migrationScripts.length}, got ${version}`);
  }
  const pendingScripts = migrationScripts.slice(version);
  if (pendingScripts.length === 0) return;

  await runTransaction(connection, async () => {
    for (const script of pendingScripts) await connection.execute(script);
    await connection.execute(TRIGGERS_SCRIPT);
    await connection.execute(`pragma user_version = ${migrationScripts.length}`);
  });
}
