import { and, desc, eq, or, sql } from 'drizzle-orm';

import type { Sheet, SourceType } from '@/sheet/sheet';

import { sheets } from '../schema';
import type { UserDatabase } from '../user-database';
import { buildSearchTerms } from './search-text';

export type SheetSummary = Pick<Sheet, 'id' | 'title' | 'sourceType' | 'updatedAt'>;

interface SheetFilter {
  /** Text as typed, matched literally against title and content. A blank query matches all. */
  query?: string;
  sourceType?: SourceType;
  limit?: number;
}

/** SQLite reads a negative LIMIT as no limit. */
const NO_LIMIT = -1;

/** Lists the sheets that match `filter`, most recently saved first. It parses no content. */
export function listSheetSummaries(
  database: UserDatabase,
  { query = '', sourceType, limit = NO_LIMIT }: SheetFilter = {},
): Promise<SheetSummary[]> {
  const termConditions = buildSearchTerms(query).map(
    (term) => sql`instr(${sheets.searchText}, ${term}) > 0`,
  );
  return database.read((session) =>
    session
      .select({
        id: sheets.id,
        title: sheets.title,
        sourceType: sheets.sourceType,
        updatedAt: sheets.updatedAt,
      })
      .from(sheets)
      .where(and(sourceType && eq(sheets.sourceType, sourceType), or(...termConditions)))
      .orderBy(desc(sheets.updatedAt), desc(sheets.saveSequence))
      .limit(limit),
  );
}
