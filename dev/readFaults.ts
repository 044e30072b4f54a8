import { getDevSettings, subscribeToDevSettings } from './devSettings';
import type { SqlConnection } from '../src/services/sqlConnection';

/** Returns a connection that obeys the dev menu's "Stall reads" and "Fail reads" switches. */
export function addReadFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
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
