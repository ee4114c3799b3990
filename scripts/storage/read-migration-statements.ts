import { readMigrationFiles } from 'drizzle-orm/migrator';

export const MIGRATIONS_DIRECTORY = 'src/storage/migrations';

/** Returns the SQL statements of each migration, in the order of drizzle-kit's journal. */
export function readMigrationStatements(): string[][] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
    migration.sql.map((statement) => statement.trim()),
  );
}
