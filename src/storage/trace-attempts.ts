import { count, desc, eq, gt, type SQL, sql } from 'drizzle-orm';

import { traceAttempts } from './schema';
import type { Session, UserDatabase } from './user-database';

/** A character stops being "most missed" after this many consecutive attempts without a mistake. */
const RECENT_ATTEMPT_COUNT = 3;
const rowId = sql`${traceAttempts}.rowid`;
const NEWEST_FIRST = [desc(traceAttempts.createdAt), desc(rowId)];

export type TraceAttempt = typeof traceAttempts.$inferSelect;

export interface CharacterHistory {
  character: string;
  attemptCount: number;
  /** Its `createdAt` is when the character was last practised. */
  latestAttempt: Omit<TraceAttempt, 'id' | 'character'>;
}

/** Does nothing if an attempt with the same id is stored. */
export async function insertTraceAttempt(
  database: UserDatabase,
  attempt: TraceAttempt,
): Promise<void> {
  await database.write((session) =>
    session.insert(traceAttempts).values(attempt).onConflictDoNothing(),
  );
}

/** Lists the attempts at `character`, newest first. */
export function listTraceAttempts(
  database: UserDatabase,
  character: string,
): Promise<TraceAttempt[]> {
  return database.read((session) =>
    session
      .select()
      .from(traceAttempts)
      .where(eq(traceAttempts.character, character))
      .orderBy(...NEWEST_FIRST),
  );
}

/** Lists each traced character once, most recently traced first. */
export function listTraceHistory(database: UserDatabase): Promise<CharacterHistory[]> {
  const { character, strokesTotal, strokesCorrect, misses, createdAt } = traceAttempts;
  return database.read((session) => {
    const traced = session
      .select({ character, attemptCount: count().as('attempt_count') })
      .from(traceAttempts)
      .groupBy(character)
      .as('traced');
    return session
      .select({
        character,
        attemptCount: traced.attemptCount,
        latestAttempt: { strokesTotal, strokesCorrect, misses, createdAt },
      })
      .from(traced)
      .crossJoin(traceAttempts)
      .where(isAmongNewest(session, sql`${traced.character}`, 1))
      .orderBy(...NEWEST_FIRST);
  });
}

/** Lists up to `limit` characters by the count of incorrect strokes in their recent attempts. */
export async function listMostMissedCharacters(
  database: UserDatabase,
  limit: number,
): Promise<string[]> {
  const { character, strokesTotal, strokesCorrect, misses, createdAt } = traceAttempts;
  const incorrectStrokeCount = sql`sum(${strokesTotal} - ${strokesCorrect})`;
  const rows = await database.read((session) => {
    const traced = session.selectDistinct({ character }).from(traceAttempts).as('traced');
    return session
      .select({ character })
      .from(traced)
      .crossJoin(traceAttempts)
      .where(isAmongNewest(session, sql`${traced.character}`, RECENT_ATTEMPT_COUNT))
      .groupBy(character)
      .having(gt(incorrectStrokeCount, 0))
      .orderBy(desc(incorrectStrokeCount), desc(sql`sum(${misses})`), desc(sql`max(${createdAt})`))
      .limit(limit);
  });
  return rows.map((row) => row.character);
}

/**
 * Matches the newest `attemptCount` attempts at `character`. This takes one index lookup per
 * character, whereas a window function would rank every attempt.
 */
function isAmongNewest(session: Session, character: SQL, attemptCount: number): SQL {
  const newestRowIds = session
    .select({ rowId })
    .from(traceAttempts)
    .where(eq(traceAttempts.character, character))
    .orderBy(...NEWEST_FIRST)
    .limit(attemptCount);
  return sql`${rowId} in ${newestRowIds}`;
}
