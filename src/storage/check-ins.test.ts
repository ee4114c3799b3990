import { getCheckIn, getStreak, listCheckIns, upsertCheckIn } from './check-ins';
import { buildSheet } from '../../test/build-sheet';
import { saveSheet } from '../../test/save-sheet';
import { createTestUserDatabase } from '../../test/user-database';

const CHECK_IN = { date: '2027-01-11', note: '', sheetId: null };

let database;
beforeEach(async () => {
  database = await createTestUserDatabase();
});

async function insertCheckIns(dates) {
  for (const date of dates) await upsertCheckIn(database, { ...CHECK_IN, date });
}

test('a day without a check-in reads as null', async () => {
  expect(await getCheckIn(database, '2027-01-11')).toBeNull();
});

test('a second check-in on one day edits the first', async () => {
  await upsertCheckIn(database, CHECK_IN);

  await upsertCheckIn(database, { ...CHECK_IN, note: '写了两页' });

  expect(await listCheckIns(database, '2027-01')).toEqual([
    { date: '2027-01-11', note: '写了两页', sheetId: null, sheetTitle: null },
  ]);
});

test('a note of 200 astral code points is saved', async () => {
  const result = await upsertCheckIn(database, { ...CHECK_IN, note: '𬨎'.repeat(200) });

  expect(result).toEqual({ status: 'saved' });
});

test('a note of 201 code points is refused and the stored note is kept', async () => {
  await upsertCheckIn(database, { ...CHECK_IN, note: '好' });

  const result = await upsertCheckIn(database, { ...CHECK_IN, note: '字'.repeat(201) });

  expect(result).toEqual({ status: 'noteTooLong' });
  expect(await getCheckIn(database, '2027-01-11')).toMatchObject({ note: '好' });
});

test.each(['2027-1-11', '2027-02-30', '2027-01-11T00:00'])('the date %s throws', async (date) => {
  await expect(upsertCheckIn(database, { ...CHECK_IN, date })).rejects.toThrow('Invalid ISO date');
});

test('a check-in has the title of its linked sheet', async () => {
  await saveSheet(database, buildSheet(), new Date('2027-01-11T12:00Z'));

  await upsertCheckIn(database, { ...CHECK_IN, sheetId: 'sheet-1' });

  expect(await listCheckIns(database, '2027-01')).toMatchObject([{ sheetTitle: '小蝌蚪找妈妈' }]);
});

test('a check-in that links a deleted sheet is saved without the link', async () => {
  await upsertCheckIn(database, { ...CHECK_IN, note: '好', sheetId: 'deleted' });

  expect(await getCheckIn(database, '2027-01-11')).toMatchObject({ note: '好', sheetId: null });
});

test('a month lists only its own days, in order', async () => {
  await insertCheckIns(['2027-01-31', '2026-12-31', '2027-02-01', '2027-01-01']);

  expect(await listCheckIns(database, '2027-01')).toMatchObject([
    { date: '2027-01-01' },
    { date: '2027-01-31' },
  ]);
});

test('the streak counts consecutive days across months', async () => {
  await insertCheckIns(['2026-12-29', '2026-12-31', '2027-01-01']);

  expect(await getStreak(database, '2027-01-02')).toBe(2);
});
