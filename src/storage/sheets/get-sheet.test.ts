import { buildSheet } from '../../../test/build-sheet';
import { createTestConnection, createTestUserDatabase } from '../../../test/user-database';
import { openUserDatabase } from '../user-database';
import { deleteSheet, restoreSheet } from './delete-sheet';
import { getSheet, getSheets } from './get-sheet';
import { listSheetSummaries } from './list-sheet-summaries';
import { saveSheets } from './save-sheet';

const NOW = new Date('2027-01-11T12:00Z');

test('getSheets returns one result per id in the given order', async () => {
  const database = await createTestUserDatabase();
  await saveSheets(database, [buildSheet({ id: 'a' }), buildSheet({ id: 'b' })], NOW);

  expect(await getSheets(database, ['b', 'absent', 'a'])).toMatchObject([
    { status: 'found', sheet: { id: 'b' } },
    { status: 'missing', id: 'absent' },
    { status: 'found', sheet: { id: 'a' } },
  ]);
});

describe.each([
  ['truncated JSON', 'UPDATE sheets SET content = substr(content, 1, 20)'],
  ['empty content', "UPDATE sheets SET content = ''"],
  ['an unknown content kind', `UPDATE sheets SET content = '{"kind":"music"}'`],
  ['NUL and invalid UTF-8', "UPDATE sheets SET content = cast(x'7B00FFFE7D' AS text)"],
  ['an invalid layout', "UPDATE layouts SET grid_type = 'hexagon'"],
])('a sheet with %s', (_case, corruption) => {
  let connection;
  let database;
  beforeEach(async () => {
    connection = await createTestConnection();
    database = await openUserDatabase(connection);
    await saveSheets(database, [buildSheet({ id: 'bad', title: '坏' }), buildSheet()], NOW);
    await connection.executeQuery(`${corruption} WHERE id = 'bad'`, []);
  });

  test('is listed', async () => {
    expect(await listSheetSummaries(database)).toMatchObject([{ id: 'bad' }, { id: 'sheet-1' }]);
  });

  test('is reported as unreadable', async () => {
    expect(await getSheet(database, 'bad')).toEqual({
      status: 'unreadable',
      id: 'bad',
      title: '坏',
    });
  });

  test('does not affect another sheet of the same read', async () => {
    expect(await getSheets(database, ['bad', 'sheet-1'])).toMatchObject([
      { status: 'unreadable' },
      { status: 'found' },
    ]);
  });

  test('is deleted and restored byte for byte', async () => {
    const query = `SELECT *, hex(content), typeof(content) FROM sheets JOIN layouts USING (id) WHERE id = 'bad'`;
    const expectedRows = await connection.executeQuery(query, []);

    const snapshot = await deleteSheet(database, 'bad');
    expect(await connection.executeQuery(query, [])).toEqual([]);
    await restoreSheet(database, snapshot);

    expect(await connection.executeQuery(query, [])).toEqual(expectedRows);
  });
});
