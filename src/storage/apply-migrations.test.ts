import { applyMigrations, MigrationError, NewerDatabaseError } from './apply-migrations';
import bundledMigrations from './migrations/statements.json';
import { readMigrationStatements } from '../../scripts/storage/read-migration-statements';
import { createTestConnection } from '../../test/user-database';

const FIRST_MIGRATION = [
  'CREATE TABLE parents (id integer PRIMARY KEY)',
  'CREATE TABLE children (parent_id integer REFERENCES parents (id) ON DELETE SET NULL)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];

async function createMigratedConnection() {
  const connection = await createTestConnection();
  await applyMigrations(connection, [FIRST_MIGRATION]);
  return connection;
}

test('statements.json matches the SQL files of the journal', () => {
  expect(bundledMigrations).toEqual(readMigrationStatements());
});

test('only pending migrations are applied', async () => {
  const connection = await createMigratedConnection();

  await applyMigrations(connection, [FIRST_MIGRATION, ['INSERT INTO parents VALUES (2)']]);

  expect(await connection.executeQuery('SELECT id FROM parents', [])).toEqual([[1], [2]]);
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[2]]);
});

test('foreign keys are enforced after migrating', async () => {
  const connection = await createMigratedConnection();

  const insertion = connection.executeQuery('INSERT INTO children VALUES (9)', []);

  await expect(insertion).rejects.toThrow('FOREIGN KEY constraint failed');
});

test('rebuilding a table keeps the references to it', async () => {
  const connection = await createMigratedConnection();
  const rebuild = [
    'CREATE TABLE new_parents (id integer PRIMARY KEY, name text)',
    'INSERT INTO new_parents (id) SELECT id FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ];

  await applyMigrations(connection, [FIRST_MIGRATION, rebuild]);

  expect(await connection.executeQuery('SELECT parent_id FROM children', [])).toEqual([[1]]);
});

test.each([
  ['an invalid statement', ['DELETE FROM children', 'DELETE FROM absent_table']],
  ['a broken reference', ['DELETE FROM parents']],
])('a migration with %s is rolled back', async (_case, migration) => {
  const connection = await createMigratedConnection();
  const expectedFile = connection.exportFile();

  const result = applyMigrations(connection, [FIRST_MIGRATION, migration]);

  await expect(result).rejects.toBeInstanceOf(MigrationError);
  expect(await connection.executeQuery('SELECT * FROM children, parents', [])).toEqual([[1, 1]]);
  expect(connection.exportFile().equals(expectedFile)).toBe(true);
});

test('a failed migration keeps the migrations before it', async () => {
  const connection = await createTestConnection();

  const result = applyMigrations(connection, [FIRST_MIGRATION, ['DELETE FROM absent_table']]);

  await expect(result).rejects.toThrow('Migration to user_version 2 failed');
  expect(await connection.executeQuery('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database from a newer version is refused and not modified', async () => {
  const connection = await createMigratedConnection();
  await connection.executeQuery('PRAGMA user_version = 2', []);
  const expectedFile = connection.exportFile();

  const result = applyMigrations(connection, [FIRST_MIGRATION]);

  await expect(result).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(connection.exportFile().equals(expectedFile)).toBe(true);
});
