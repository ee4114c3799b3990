import { buildSheet } from '../../../test/build-sheet';
import { createTestConnection } from '../../../test/user-database';
import { getCheckIn, upsertCheckIn } from '../check-ins';
import { openUserDatabase } from '../user-database';
import { deleteSheet, restoreSheet } from './delete-sheet';
import { getSheet } from './get-sheet';
import { listSheetSummaries } from './list-sheet-summaries';
import { saveSheets } from './save-sheet';
import { saveSheet } from '../../../test/save-sheet';

const NOW = new Date('2027-01-11T12:00Z');
const DAY = '2027-01-11';

let connection;
let database;
beforeEach(async () => {
  connection = await createTestConnection();
  database = await openUserDatabase(connection);
  await saveSheets(
    database,
    ['a', 'b', 'c'].map((id) => buildSheet({ id })),
    NOW,
  );
  await upsertCheckIn(database, { date: DAY, note: '很认真', sheetId: 'a' });
});

test('a deletion is in the file as soon as it resolves', async () => {
  await deleteSheet(database, 'a');

  const reopened = await openUserDatabase(await createTestConnection(connection.exportFile()));
  expect(await getSheet(reopened, 'a')).toEqual({ status: 'missing', id: 'a' });
});

test('deleting a sheet deletes its layout', async () => {
  await deleteSheet(database, 'a');

  expect(await connection.executeQuery('SELECT id FROM layouts', [])).toEqual([['b'], ['c']]);
});

test('deleting a sheet keeps its check-in and sets sheetId to null', async () => {
  await deleteSheet(database, 'a');

  expect(await getCheckIn(database, DAY)).toMatchObject({ note: '很认真', sheetId: null });
});

test('deleting a missing sheet returns no snapshot', async () => {
  expect(await deleteSheet(database, 'absent')).toBeNull();
});

test('several deletions are each restored to their position in the list', async () => {
  const firstSnapshot = await deleteSheet(database, 'a');
  const secondSnapshot = await deleteSheet(database, 'b');

  await restoreSheet(database, firstSnapshot);
  await restoreSheet(database, secondSnapshot);

  expect(await listSheetSummaries(database)).toMatchObject([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});

test('restoring relinks the check-in and keeps a note edited since the deletion', async () => {
  const snapshot = await deleteSheet(database, 'a');
  await upsertCheckIn(database, { date: DAY, note: '改过', sheetId: null });

  await restoreSheet(database, snapshot);

  expect(await getCheckIn(database, DAY)).toMatchObject({ note: '改过', sheetId: 'a' });
});

test('restoring keeps a link made since the deletion', async () => {
  const snapshot = await deleteSheet(database, 'a');
  await upsertCheckIn(database, { date: DAY, note: '', sheetId: 'b' });

  await restoreSheet(database, snapshot);

  expect(await getCheckIn(database, DAY)).toMatchObject({ sheetId: 'b' });
});

test('restoring keeps a save made since the deletion', async () => {
  const snapshot = await deleteSheet(database, 'a');
  await saveSheet(database, buildSheet({ id: 'a', title: '新题' }), NOW);

  await restoreSheet(database, snapshot);

  expect(await getSheet(database, 'a')).toMatchObject({ sheet: { title: '新题' } });
});
