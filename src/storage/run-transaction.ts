import { noop } from 'es-toolkit';

import type { SqlConnection } from '@/services/sql-connection';

/** Commits the statements that `operation` runs on `connection`, or none of them if it throws. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await connection.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then fails,
    // and its error must not replace the cause, as it does in drizzle's `transaction`.
    await connection.executeQuery('ROLLBACK', []).catch(noop);
    throw error;
  }
}
