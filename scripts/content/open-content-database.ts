import { readFile } from 'node:fs/promises';

import initSqlJs from 'sql.js';

import { type ContentDatabase, createContentDatabase } from '@/content/content-database';
import type { SqlConnection } from '@/services/sql-connection';

import { DATABASE_PATH } from './content-paths';
import { createSqlJsConnection } from '../sqlite/sql-js-connection';

/** Opens an in-memory copy of the database that `npm run content` built. */
export async function openContentConnection(): Promise<SqlConnection> {
  const [sqlJs, bytes] = await Promise.all([initSqlJs(), readFile(DATABASE_PATH)]);
  return createSqlJsConnection(new sqlJs.Database(bytes));
}

export async function openContentDatabase(): Promise<ContentDatabase> {
  return createContentDatabase(await openContentConnection());
}
