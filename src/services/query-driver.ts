import type { RemoteCallback } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from './sql-connection';

type QueryResult = Awaited<ReturnType<RemoteCallback>>;

/** Returns the callback through which drizzle's sqlite-proxy driver queries `connection`. */
export function createQueryDriver(connection: SqlConnection): RemoteCallback {
  return async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeQuery(sql, parameters);
    // For `get`, drizzle expects one row or undefined. Its declared type omits undefined.
    return { rows: method === 'get' ? rows[0] : rows } as QueryResult;
  };
}
