import { getStreak } from './check-ins';
import { getSheets } from './sheets/get-sheet';
import { listSheetSummaries } from './sheets/list-sheet-summaries';
import { listTraceHistory } from './trace-attempts';
import { seedLibrary } from '../../dev/seed-library';
import { createTestUserDatabase } from '../../test/user-database';

let database;
beforeAll(async () => {
  database = await createTestUserDatabase();
  await seedLibrary(database, 'large', new Date(2027, 0, 11, 12));
});

test('all 2,000 sheets are readable in one call', async () => {
  const ids = (await listSheetSummaries(database)).map((summary) => summary.id);

  const results = await getSheets(database, ids);

  expect(results.filter((result) => result.status === 'found')).toHaveLength(2000);
});

test('the streak spans five years', async () => {
  expect(await getStreak(database, '2027-01-11')).toBe(1826);
});

test('the history counts all 20,000 attempts', async () => {
  const history = await listTraceHistory(database);

  expect(history.reduce((sum, entry) => sum + entry.attemptCount, 0)).toBe(20_000);
});
