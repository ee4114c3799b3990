import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/sql-connection';

/** Opens `databaseName` in expo-sqlite's default directory, and creates the file if it is absent. */
export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // By default a second open shares the native handle, which Android closes as soon as the first
  // object is garbage-collected. A retry and a recreated activity both open a database again.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      let rows: SqlValue[][];
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...parameters,
        ]);
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalizing a failed statement rejects too, which would replace the original error.
        await Promise.allSettled([statement.finalizeAsync()]);
        throw error;
      }
      await statement.finalizeAsync();
      return rows;
    },
  };
}
