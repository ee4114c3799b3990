// Prints the median duration of each user.db query on the large library, in Node over sql.js.
import { median, range } from 'es-toolkit';
import initSqlJs from 'sql.js';

import { getStreak, listCheckIns } from '@/storage/check-ins';
import { deleteSheet, restoreSheet } from '@/storage/sheets/delete-sheet';
import { getSheets } from '@/storage/sheets/get-sheet';
import { listSheetSummaries } from '@/storage/sheets/list-sheet-summaries';
import { duplicateSheet } from '@/storage/sheets/save-sheet';
import {
  listMostMissedCharacters,
  listTraceAttempts,
  listTraceHistory,
} from '@/storage/trace-attempts';
import { openUserDatabase } from '@/storage/user-database';

import { seedLibrary } from '../../dev/seed-library';
import { createSqlJsConnection } from '../sqlite/sql-js-connection';

const RUN_COUNT = 21;
const NOW = new Date(2027, 0, 11, 12);

async function measureMedianMs(operation: () => Promise<unknown>): Promise<number> {
  const durationsMs: number[] = [];
  while (durationsMs.length < RUN_COUNT) {
    const startMs = performance.now();
    await operation();
    durationsMs.push(performance.now() - startMs);
  }
  return median(durationsMs);
}

async function timeQueries(): Promise<void> {
  const { Database } = await initSqlJs();
  const database = await openUserDatabase(createSqlJsConnection(new Database()));
  await seedLibrary(database, 'large', NOW);
  const sheetIds = range(20).map((index) => `seed-sheet-${index}`);

  const operations = {
    '5 recent sheets': () => listSheetSummaries(database, { limit: 5 }),
    'All summaries': () => listSheetSummaries(database),
    Search: () => listSheetSummaries(database, { query: '明月' }),
    'Source filter': () => listSheetSummaries(database, { sourceType: 'classic' }),
    'Read 20 sheets': () => getSheets(database, sheetIds),
    Duplicate: () => duplicateSheet(database, 'seed-sheet-0', { id: 'copy', title: '副本' }, NOW),
    'Delete and restore': async () => {
      const snapshot = await deleteSheet(database, 'seed-sheet-0');
      if (snapshot) await restoreSheet(database, snapshot);
    },
    'Check-ins of a month': () => listCheckIns(database, '2026-12'),
    Streak: () => getStreak(database, '2027-01-11'),
    'Trace history': () => listTraceHistory(database),
    'Attempts of one character': () => listTraceAttempts(database, '两'),
    'Most-missed characters': () => listMostMissedCharacters(database, 12),
  };
  for (const [name, operation] of Object.entries(operations)) {
    console.log(`${name}: ${(await measureMedianMs(operation)).toFixed(1)} ms`);
  }
}

void timeQueries();
