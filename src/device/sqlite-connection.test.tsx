import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockConnection(rows = []) {
  const statement = {
    executeForRawResultAsync: jest.fn().mockResolvedValue({ getAllAsync: async () => rows }),
    finalizeAsync: jest.fn().mockResolvedValue(undefined),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openSqliteConnection('user.db') };
}

test('a connection does not share the native handle of an earlier one', async () => {
  await openMockConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('user.db', { useNewConnection: true });
});

test('a query resolves to its rows as arrays', async () => {
  const { connection } = await openMockConnection([['永', 5]]);

  expect(await connection.executeQuery('SELECT * FROM glyphs', [])).toEqual([['永', 5]]);
});

test('parameters are bound as one array, so that a single blob is one value', async () => {
  const { connection, statement } = await openMockConnection();

  await connection.executeQuery('SELECT ?', [new Uint8Array([1, 2])]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([new Uint8Array([1, 2])]);
});

test('a successful statement is finalized', async () => {
  const { connection, statement } = await openMockConnection();

  await connection.executeQuery('SELECT 1', []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('a failed statement is finalized and rejects with its own error', async () => {
  const { connection, statement } = await openMockConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalizeAsync has been rejected'));

  await expect(connection.executeQuery('VACUUM', [])).rejects.toThrow('database or disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
