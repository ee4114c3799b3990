import {
  insertTraceAttempt,
  listMostMissedCharacters,
  listTraceAttempts,
  listTraceHistory,
} from './trace-attempts';
import { createTestUserDatabase } from '../../test/user-database';

let database;
beforeEach(async () => {
  database = await createTestUserDatabase();
});

function buildAttempt(overrides) {
  const result = { strokesTotal: 5, strokesCorrect: 5, misses: 0 };
  return { id: 'attempt-1', character: '永', ...result, createdAt: new Date(0), ...overrides };
}

/** Inserts one attempt at `character` per element of `correctCounts`, oldest first, out of 5. */
async function insertAttempts(character, correctCounts) {
  for (const [index, strokesCorrect] of correctCounts.entries()) {
    const id = `${character}-${index}`;
    const createdAt = new Date(index);
    await insertTraceAttempt(database, buildAttempt({ id, character, strokesCorrect, createdAt }));
  }
}

test('inserting an id twice stores one attempt', async () => {
  await insertTraceAttempt(database, buildAttempt({ misses: 1 }));

  await insertTraceAttempt(database, buildAttempt({ misses: 2 }));

  expect(await listTraceAttempts(database, '永')).toEqual([buildAttempt({ misses: 1 })]);
});

test('the attempts of one character are listed newest first', async () => {
  await insertAttempts('永', [3, 4]);
  await insertAttempts('禾', [5]);

  expect(await listTraceAttempts(database, '永')).toMatchObject([{ id: '永-1' }, { id: '永-0' }]);
});

test('the history has the latest result and count per character, most recent first', async () => {
  await insertAttempts('永', [5, 2, 4]);
  await insertAttempts('禾', [3]);

  expect(await listTraceHistory(database)).toEqual([
    {
      character: '永',
      attemptCount: 3,
      latestAttempt: { strokesTotal: 5, strokesCorrect: 4, misses: 0, createdAt: new Date(2) },
    },
    {
      character: '禾',
      attemptCount: 1,
      latestAttempt: { strokesTotal: 5, strokesCorrect: 3, misses: 0, createdAt: new Date(0) },
    },
  ]);
});

test('of two attempts with one timestamp, the later insertion is the latest', async () => {
  await insertTraceAttempt(database, buildAttempt({ id: 'b', strokesCorrect: 2 }));
  await insertTraceAttempt(database, buildAttempt({ id: 'a', strokesCorrect: 4 }));

  expect(await listTraceHistory(database)).toMatchObject([
    { latestAttempt: { strokesCorrect: 4 } },
  ]);
});

test('the most-missed characters are ranked by recent incorrect strokes, up to limit', async () => {
  await insertAttempts('永', [0, 0, 5, 5, 4]);
  await insertAttempts('禾', [3]);
  await insertAttempts('白', [4, 4, 4]);

  expect(await listMostMissedCharacters(database, 2)).toEqual(['白', '禾']);
});

test.each([
  [[5], []],
  [[0, 5, 5], ['永']],
  [[0, 5, 5, 5], []],
])('the correct counts %j give the most-missed characters %j', async (correctCounts, expected) => {
  await insertAttempts('永', correctCounts);

  expect(await listMostMissedCharacters(database, 10)).toEqual(expected);
});
