import { desc, inArray } from 'drizzle-orm';

import { sheets } from '../schema';
import type { UserDatabase } from '../user-database';

/** Returns the one of `sourceRefs` whose sheet was created last, or null if none has a sheet. */
export async function findLatestSourceRef(
  database: UserDatabase,
  sourceRefs: readonly string[],
): Promise<string | null> {
  const row = await database.read((session) =>
    session
      .select({ sourceRef: sheets.sourceRef })
      .from(sheets)
      .where(inArray(sheets.sourceRef, sourceRefs))
      // The last sheet of a batch has the lowest `saveSequence`.
      .orderBy(desc(sheets.createdAt), sheets.saveSequence)
      .limit(1)
      .get(),
  );
  return row?.sourceRef ?? null;
}
