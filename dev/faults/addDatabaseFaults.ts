import type { SqlConnection } from '../../src/services/sqlConnection';
import { getDevSettings, subscribeToDevSettings } from '../devSettings';

/** Returns a connection that obeys the switches "Disk full", "Stall reads" and "Fail reads". */
export function addDatabaseFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async execute(script) {
      if (script === 'commit' && getDevSettings().isDiskFull) {
        throw new Error('database or disk is full');
      }
      return connection.execute(script);
    },
    async query(statement, parameters) {
      if (statement.startsWith('select')) {
        while (getDevSettings().isReadStalled) await waitForSettingsChange();
        if (getDevSettings().isReadFailing) throw new Error('disk I/O error');
      }
      return connection.query(statement, parameters);
    },
  };
}

function waitForSettingsChange(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToDevSettings(() => {
      unsubscribe();
      resolve();
    });
  });
}
