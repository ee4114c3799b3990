import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createQueryDriver } from '@/services/query-driver';
import type { SqlConnection } from '@/services/sql-connection';

/** The read-only `content.db`. */
export type ContentDatabase = SqliteRemoteDatabase;

export function createContentDatabase(connection: SqlConnection): ContentDatabase {
  return drizzle(createQueryDriver(connection));
}
