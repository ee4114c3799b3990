import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export async function insertRows<Table extends SQLiteTable>(
  database: ContentDatabase,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) await database.insert(table).values(batch);
}
