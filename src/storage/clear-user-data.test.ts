import { upsertCheckIn } from './check-ins';
import { clearUserData } from './clear-user-data';
import { getSettings, updateSettings } from './settings';
import { deleteSheet } from './sheets/delete-sheet';
import { insertTraceAttempt } from './trace-attempts';
import { openUserDatabase } from './user-database';
import { buildHanContent, buildSheet } from '../../test/build-sheet';
import { saveSheet } from '../../test/save-sheet';
import { createTestConnection } from '../../test/user-database';

const NOW = new Date('2027-01-11T12:00Z');

let connection;
let database;
beforeEach(async () => {
  connection = await createTestConnection();
  database = await openUserDatabase(connection);
  const content = buildHanContent({ text: '日记'.repeat(1000) });
  await saveSheet(database, buildSheet({ title: '标题', content }), NOW);
  await saveSheet(database, buildSheet({ id: 'deleted', title: '早先删除', content }), NOW);
  await deleteSheet(database, 'deleted');
  await upsertCheckIn(database, { date: '2027-01-11', note: '备注', sheetId: 'sheet-1' });
  await insertTraceAttempt(database, {
    id: 'attempt-1',
    character: '永',
    strokesTotal: 5,
    strokesCorrect: 5,
    misses: 0,
    createdAt: NOW,
  });
  await updateSettings(database, {
    language: 'en',
    lastLessonId: 'lesson-9',
    recentCharacters: ['玥'],
  });
});

test.each(['sheets', 'layouts', 'check_ins', 'trace_attempts'])('%s is emptied', async (table) => {
  await clearUserData(database);

  expect(await connection.executeQuery(`SELECT * FROM ${table}`, [])).toEqual([]);
});

test('preferences are kept', async () => {
  await clearUserData(database);

  expect(await getSettings(database)).toMatchObject({ language: 'en' });
});

test('the history in the settings is removed', async () => {
  await clearUserData(database);

  expect(await getSettings(database)).toMatchObject({
    lastLessonId: null,
    recentCharacters: [],
  });
});

test('no deleted text remains in the file', async () => {
  const deletedTexts = ['标题', '日记', '早先删除', '备注', '2027-01-11', '永', 'lesson-9', '玥'];

  await clearUserData(database);

  const file = connection.exportFile();
  expect(deletedTexts.filter((text) => file.includes(text))).toEqual([]);
});
