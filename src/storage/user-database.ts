import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Mutex } from 'es-toolkit';

import { createQueryDriver } from '@/services/query-driver';
import type { SqlConnection } from '@/services/sql-connection';

import { applyMigrations } from './apply-migrations';
import migrations from './migrations/statements.json';
import { runTransaction } from './run-transaction';

/** Exclusive access to `user.db`, valid until the operation that received it settles. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type Operation<Result> = (session: Session) => PromiseLike<Result>;

/**
 * Runs operations one at a time, in call order. An operation must use its `session`: awaiting a
 * nested `read` or `write` deadlocks.
 */
export interface UserDatabase {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

/** Migrates `connection` to the current format. Throws `NewerDatabaseError` or `MigrationError`. */
export async function openUserDatabase(connection: SqlConnection): Promise<UserDatabase> {
  // Overwrites deleted rows with zeros, so that their text does not remain in the file.
  await connection.executeQuery('PRAGMA secure_delete = ON', []);
  await applyMigrations(connection, migrations);

  const session = drizzle(createQueryDriver(connection));
  const mutex = new Mutex();

  async function runExclusively<Result>(operation: Operation<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation(session);
    } finally {
      mutex.release();
    }
  }

  return {
    read: runExclusively,
    write: (operation) =>
      runExclusively(() => runTransaction(connection, async () => operation(session))),
  };
}
