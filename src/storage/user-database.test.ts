import { delay } from 'es-toolkit';

import { getCheckIn, upsertCheckIn } from './check-ins';
import { checkIns } from './schema';
import { openUserDatabase } from './user-database';
import { createTestConnection, createTestUserDatabase } from '../../test/user-database';

const CHECK_IN = { date: '2027-01-11', note: '', sheetId: null };

async function insertThenFail(session) {
  await session.insert(checkIns).values(CHECK_IN);
  await delay(5);
  throw new Error('injected failure');
}

test('a read does not see the uncommitted rows of a concurrent write', async () => {
  const database = await createTestUserDatabase();
  const failedWrite = expect(database.write(insertThenFail)).rejects.toThrow('injected failure');
  await delay(1);

  expect(await getCheckIn(database, '2027-01-11')).toBeNull();
  await failedWrite;
});

test('a rollback does not undo a concurrent write', async () => {
  const database = await createTestUserDatabase();

  await Promise.allSettled([
    database.write(insertThenFail),
    upsertCheckIn(database, { ...CHECK_IN, date: '2027-01-12' }),
  ]);

  expect(await getCheckIn(database, '2027-01-12')).toMatchObject({ date: '2027-01-12' });
});

test('a full disk is reported as such, although SQLite has already rolled back', async () => {
  const connection = await createTestConnection();
  const database = await openUserDatabase(connection);
  await connection.executeQuery('PRAGMA max_page_count = 1', []);

  const result = database.write((session) =>
    session.insert(checkIns).values({ ...CHECK_IN, note: 'x'.repeat(100_000) }),
  );

  await expect(result).rejects.toMatchObject({ cause: { message: 'database or disk is full' } });
});

test('a file that is not a database is refused', async () => {
  const fileBytes = Buffer.alloc(4096, 'not a database');
  const connection = await createTestConnection(fileBytes);

  await expect(openUserDatabase(connection)).rejects.toThrow('file is not a database');
});
