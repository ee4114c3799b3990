import type { SqlConnection } from '@/services/sql-connection';

import { runTransaction } from './run-transaction';

/** The SQL statements of one migration. */
type Migration = readonly string[];

/** A newer version of the app wrote the database. The file has not been modified. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** A migration failed and was rolled back. The database has the preceding format version. */
export class MigrationError extends Error {
  override readonly name = 'MigrationError';

  constructor(targetVersion: number, cause: unknown) {
    super(`Migration to user_version ${targetVersion} failed: ${String(cause)}`, { cause });
  }
}

/** Applies the pending `migrations`. `PRAGMA user_version` is the count of applied migrations. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }

  // drizzle-kit alters a table by dropping and recreating it. With foreign keys on, the drop would
  // set check_ins.sheet_id to null. The pragma has no effect inside a transaction.
  await connection.executeQuery('PRAGMA foreign_keys = OFF', []);
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) await applyMigration(connection, migration, index + 1);
  }
  await connection.executeQuery('PRAGMA foreign_keys = ON', []);
}

async function applyMigration(
  connection: SqlConnection,
  migration: Migration,
  targetVersion: number,
): Promise<void> {
  try {
    await runTransaction(connection, async () => {
      for (const statement of migration) await connection.executeQuery(statement, []);
      const violations = await connection.executeQuery('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new Error(`foreign_key_check reported ${violations.length} violations`);
      }
      await connection.executeQuery(`PRAGMA user_version = ${targetVersion}`, []);
    });
  } catch (error) {
    throw new MigrationError(targetVersion, error);
  }
}
