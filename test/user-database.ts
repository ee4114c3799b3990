import initSqlJs from 'sql.js';

import { openUserDatabase } from '@/storage/user-database';

import { createSqlJsConnection } from '../scripts/sqlite/sql-js-connection';

/** Opens an in-memory SQLite database that is empty, or a copy of the file `fileBytes`. */
export async function createTestConnection(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes && Uint8Array.from(fileBytes));
  return {
    ...createSqlJsConnection(sqlite),
    /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
    exportFile: () => Buffer.from(sqlite.export()),
  };
}

export async function createTestUserDatabase() {
  return openUserDatabase(await createTestConnection());
}
