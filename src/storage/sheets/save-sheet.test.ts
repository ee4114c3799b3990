import { buildSheet } from '../../../test/build-sheet';
import { createTestUserDatabase } from '../../../test/user-database';
import { getCheckIn, upsertCheckIn } from '../check-ins';
import { getSettings } from '../settings';
import { getSheet } from './get-sheet';
import { listSheetSummaries } from './list-sheet-summaries';
import { duplicateSheet, saveSheets } from './save-sheet';
import { saveSheet } from '../../../test/save-sheet';

const EARLIER = new Date('2027-01-10T12:00Z');
const LATER = new Date('2027-01-11T12:00Z');

let database;
beforeEach(async () => {
  database = await createTestUserDatabase();
});

async function listIds(filter = {}) {
  return (await listSheetSummaries(database, filter)).map((summary) => summary.id);
}

test('saving again replaces the sheet and keeps createdAt', async () => {
  await saveSheet(database, buildSheet(), EARLIER);
  const edited = buildSheet({
    title: '复习',
    layout: { ...buildSheet().layout, gridType: 'rice' },
  });

  await saveSheet(database, edited, LATER);

  expect(await getSheet(database, 'sheet-1')).toEqual({
    status: 'found',
    sheet: { ...edited, createdAt: EARLIER, updatedAt: LATER },
  });
});

test('saving again keeps the check-in link', async () => {
  await saveSheet(database, buildSheet(), EARLIER);
  await upsertCheckIn(database, { date: '2027-01-10', note: '', sheetId: 'sheet-1' });

  await saveSheet(database, buildSheet(), LATER);

  expect(await getCheckIn(database, '2027-01-10')).toMatchObject({ sheetId: 'sheet-1' });
});

test('saving again replaces the search text', async () => {
  await saveSheet(database, buildSheet({ title: '旧题' }), EARLIER);

  await saveSheet(database, buildSheet({ title: '新题' }), LATER);

  expect(await listIds({ query: '旧题' })).toEqual([]);
});

test('two concurrent saves of one draft make one sheet', async () => {
  await Promise.all([
    saveSheet(database, buildSheet(), EARLIER),
    saveSheet(database, buildSheet(), LATER),
  ]);

  expect(await listIds()).toEqual(['sheet-1']);
});

test.each([
  'a/b: <c> 100% "x" (1)\\',
  "'); DROP TABLE sheets; --",
  '字'.repeat(200),
  '007',
  '𬨎🙂',
])('the title %s is stored as text', async (title) => {
  await saveSheet(database, buildSheet({ title }), LATER);

  expect(await getSheet(database, 'sheet-1')).toMatchObject({ sheet: { title } });
});

test('a batch is listed in its order, before an earlier save with the same timestamp', async () => {
  await saveSheet(database, buildSheet({ id: 'single' }), LATER);

  await saveSheets(
    database,
    ['b', 'c', 'a'].map((id) => buildSheet({ id, title: id })),
    LATER,
  );

  expect(await listIds()).toEqual(['b', 'c', 'a', 'single']);
});

test('a batch with an invalid draft saves nothing', async () => {
  const invalid = buildSheet({ id: 'b', layout: { ...buildSheet().layout, repeats: 13 } });

  await expect(saveSheets(database, [buildSheet(), invalid], LATER)).rejects.toThrow('repeats');

  expect(await listIds()).toEqual([]);
});

test('a duplicate has the content of the original and its own id, title and dates', async () => {
  await saveSheet(database, buildSheet(), EARLIER);

  await duplicateSheet(database, 'sheet-1', { id: 'copy', title: '副本' }, LATER);

  expect(await getSheet(database, 'copy')).toEqual({
    status: 'found',
    sheet: { ...buildSheet({ id: 'copy', title: '副本' }), createdAt: LATER, updatedAt: LATER },
  });
});

test('duplicating a missing sheet reports it', async () => {
  const result = await duplicateSheet(database, 'absent', { id: 'copy', title: '副本' }, LATER);

  expect(result).toEqual({ status: 'missing', id: 'absent' });
});

describe('lastLessonId', () => {
  beforeEach(() =>
    saveSheets(
      database,
      [
        buildSheet({ id: 'a', sourceRef: 'lesson-1' }),
        buildSheet({ id: 'b', sourceRef: 'lesson-2' }),
      ],
      EARLIER,
    ),
  );

  test('is the lesson of the last new textbook sheet', async () => {
    expect(await getSettings(database)).toMatchObject({ lastLessonId: 'lesson-2' });
  });

  test('is unchanged by saving an earlier sheet again', async () => {
    await saveSheet(database, buildSheet({ id: 'a', sourceRef: 'lesson-1' }), LATER);

    expect(await getSettings(database)).toMatchObject({ lastLessonId: 'lesson-2' });
  });

  test('is unchanged by duplicating an earlier sheet', async () => {
    await duplicateSheet(database, 'a', { id: 'copy', title: '副本' }, LATER);

    expect(await getSettings(database)).toMatchObject({ lastLessonId: 'lesson-2' });
  });
});
