import { getDevSettings } from './devSettings';
import type { SqlConnection } from '../src/services/sqlConnection';

/** Returns a connection whose commits fail while the dev menu's "Disk full" switch is on. */
export function addDiskFullMode(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async execute(script) {
      if (script === 'commit' && getDevSettings().isDiskFull)
        throw new Error('database or disk is full');
      return connection.execute(script);
    },
  };
}
