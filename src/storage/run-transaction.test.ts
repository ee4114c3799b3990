import { range } from 'es-toolkit';

import { upsertCheckIn } from './check-ins';
import { clearUserData } from './clear-user-data';
import { addRecentCharacter } from './settings';
import { deleteSheet, restoreSheet } from './sheets/delete-sheet';
import { duplicateSheet, saveSheets } from './sheets/save-sheet';
import { insertTraceAttempt } from './trace-attempts';
import { openUserDatabase } from './user-database';
import { buildSheet } from '../../test/build-sheet';
import { saveSheet } from '../../test/save-sheet';
import { createTestConnection } from '../../test/user-database';

const NOW = new Date('2027-01-11T12:00Z');
const TABLE_NAMES = ['sheets', 'layouts', 'check_ins', 'trace_attempts', 'settings'];
const ATTEMPT = { character: '永', strokesTotal: 5, strokesCorrect: 4, misses: 1, createdAt: NOW };
const EDITED_SHEET = buildSheet({ title: '新', layout: { ...buildSheet().layout, repeats: 6 } });

/** Returns a populated database on which the statement at `failureIndex` fails. */
async function createFaultyDatabase(failureIndex) {
  const connection = await createTestConnection();
  let statementIndex = -Infinity;
  const database = await openUserDatabase({
    async executeQuery(sql, parameters) {
      if (statementIndex++ === failureIndex) throw new Error('injected failure');
      return connection.executeQuery(sql, parameters);
    },
  });
  await saveSheets(database, [buildSheet(), buildSheet({ id: 'deleted' })], NOW);
  await upsertCheckIn(database, { date: '2027-01-10', note: '', sheetId: 'deleted' });
  await upsertCheckIn(database, { date: '2027-01-11', note: '好', sheetId: 'sheet-1' });
  await insertTraceAttempt(database, { ...ATTEMPT, id: 'attempt-1' });
  await addRecentCharacter(database, '永');
  const snapshot = await deleteSheet(database, 'deleted');
  statementIndex = 0;
  return {
    database,
    snapshot,
    getStatementCount: () => statementIndex,
    dumpTables: () =>
      Promise.all(TABLE_NAMES.map((name) => connection.executeQuery(`SELECT * FROM ${name}`, []))),
  };
}

test.each([
  ['saveSheet', ({ database }) => saveSheet(database, EDITED_SHEET, NOW)],
  [
    'saveSheets',
    ({ database }) => saveSheets(database, [EDITED_SHEET, buildSheet({ id: 'b' })], NOW),
  ],
  [
    'duplicateSheet',
    ({ database }) => duplicateSheet(database, 'sheet-1', { id: 'b', title: '' }, NOW),
  ],
  ['deleteSheet', ({ database }) => deleteSheet(database, 'sheet-1')],
  ['restoreSheet', ({ database, snapshot }) => restoreSheet(database, snapshot)],
  ['clearUserData', ({ database }) => clearUserData(database)],
  ['addRecentCharacter', ({ database }) => addRecentCharacter(database, '水')],
  ['insertTraceAttempt', ({ database }) => insertTraceAttempt(database, { ...ATTEMPT, id: 'b' })],
  [
    'upsertCheckIn',
    ({ database }) => upsertCheckIn(database, { date: '2027-01-11', note: '', sheetId: null }),
  ],
])('%s changes nothing if any statement fails, and a retry succeeds', async (_name, write) => {
  const reference = await createFaultyDatabase(null);
  const initialTables = await reference.dumpTables();
  await write(reference);
  const writtenTables = await reference.dumpTables();
  expect(writtenTables).not.toEqual(initialTables);

  for (const failureIndex of range(reference.getStatementCount())) {
    const faulty = await createFaultyDatabase(failureIndex);

    await expect(write(faulty)).rejects.toThrow();
    expect(await faulty.dumpTables()).toEqual(initialTables);

    await write(faulty);
    expect(await faulty.dumpTables()).toEqual(writtenTables);
  }
});
