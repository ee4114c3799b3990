import { readFileSync } from 'node:fs';

import { listCheckIns } from './check-ins';
import { getSettings } from './settings';
import { getSheets } from './sheets/get-sheet';
import { listSheetSummaries } from './sheets/list-sheet-summaries';
import { listTraceAttempts } from './trace-attempts';
import { openUserDatabase } from './user-database';
import expectedSheets from '../../test/fixtures/user-v1-sheets.json';
import { createTestConnection } from '../../test/user-database';

// Never regenerate this file: it stands for the databases already on users' phones.
const FIXTURE_PATH = 'test/fixtures/user-v1.db';

let database;
beforeAll(async () => {
  database = await openUserDatabase(await createTestConnection(readFileSync(FIXTURE_PATH)));
});

test('a sheet of each source type is readable', async () => {
  const ids = (await listSheetSummaries(database)).map((summary) => summary.id);

  expect(await getSheets(database, ids)).toEqual(
    expectedSheets.map((sheet) => ({
      status: 'found',
      sheet: {
        ...sheet,
        createdAt: new Date(sheet.createdAt),
        updatedAt: new Date(sheet.updatedAt),
      },
    })),
  );
});

test('sheets are searchable', async () => {
  expect(await listSheetSummaries(database, { query: '向天歌' })).toMatchObject([
    { title: '咏鹅' },
  ]);
});

test('check-ins are readable', async () => {
  expect(await listCheckIns(database, '2027-01')).toEqual([
    { date: '2027-01-10', note: '', sheetId: null, sheetTitle: null },
    {
      date: '2027-01-11',
      note: '写得很认真🙂',
      sheetId: '00000000-0000-4000-8000-000000000001',
      sheetTitle: '小蝌蚪找妈妈',
    },
  ]);
});

test('trace attempts are readable', async () => {
  const common = { character: '永', strokesTotal: 5 };

  expect(await listTraceAttempts(database, '永')).toEqual([
    {
      ...common,
      id: 'attempt-2',
      strokesCorrect: 5,
      misses: 0,
      createdAt: new Date('2027-01-11T12:00Z'),
    },
    {
      ...common,
      id: 'attempt-1',
      strokesCorrect: 3,
      misses: 4,
      createdAt: new Date('2027-01-10T12:00Z'),
    },
  ]);
});

test('settings are readable', async () => {
  expect(await getSettings(database)).toEqual({
    gridType: 'rice',
    fontFamily: 'song',
    paper: 'Letter',
    animSpeed: 0.5,
    language: 'zh-Hans',
    textbookVolume: { grade: 2, semester: 1 },
    lastLessonId: '2024-g2-s1-u1-reading-1',
    recentCharacters: ['永', '𬨎'],
  });
});
