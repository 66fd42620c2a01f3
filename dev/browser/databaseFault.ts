import type { Services } from '../../src/services/types';

/** While the `databaseFault` item of localStorage is `hang` or `error`, every query does that. */
export function addDatabaseFaults(
  openSqliteConnection: Services['openSqliteConnection'],
): Services['openSqliteConnection'] {
  return async () => {
    const connection = await openSqliteConnection();
    return {
      close: () => connection.close(),
      async query(sql, parameters) {
        const fault = localStorage.getItem('databaseFault');
        if (fault === 'error') throw new Error('databaseFault is set to error');
        return fault === 'hang' ? new Promise(() => {}) : connection.query(sql, parameters);
      },
    };
  };
}
