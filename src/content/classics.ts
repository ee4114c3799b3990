import { count, eq, getTableColumns, min, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { ContentDatabase } from './content-database';
import type { CollectionId } from './content-enums';
import { normalizeSearchText } from './normalize-search-text';
import { classicPieces } from './schema';

export type ClassicPiece = Omit<typeof classicPieces.$inferSelect, 'sortIndex' | 'searchText'>;

export interface ClassicCollection {
  id: CollectionId;
  pieceCount: number;
}

const pieceColumns = omit(getTableColumns(classicPieces), ['sortIndex', 'searchText']);

/** Returns the collections in display order. */
export async function listClassicCollections(
  database: ContentDatabase,
): Promise<ClassicCollection[]> {
  return database
    .select({ id: classicPieces.collection, pieceCount: count() })
    .from(classicPieces)
    .groupBy(classicPieces.collection)
    .orderBy(min(classicPieces.sortIndex));
}

/** Returns the pieces of `collection`, or of every collection, in display order. */
export async function listClassicPieces(
  database: ContentDatabase,
  collection?: CollectionId,
): Promise<ClassicPiece[]> {
  return database
    .select(pieceColumns)
    .from(classicPieces)
    .where(collection && eq(classicPieces.collection, collection))
    .orderBy(classicPieces.sortIndex);
}

export async function getClassicPiece(
  database: ContentDatabase,
  id: string,
): Promise<ClassicPiece | null> {
  const [piece] = await database
    .select(pieceColumns)
    .from(classicPieces)
    .where(eq(classicPieces.id, id));
  return piece ?? null;
}

/**
 * Matches `query` literally against the title, author and text, ignoring punctuation, whitespace
 * and line breaks. Title matches come first. A query with nothing else in it matches no piece.
 */
export async function searchClassicPieces(
  database: ContentDatabase,
  query: string,
): Promise<ClassicPiece[]> {
  const searchText = normalizeSearchText(query);
  if (searchText === '') return [];
  return database
    .select(pieceColumns)
    .from(classicPieces)
    .where(sql`instr(${classicPieces.searchText}, ${searchText}) > 0`)
    .orderBy(sql`instr(${classicPieces.title}, ${searchText}) = 0`, classicPieces.sortIndex);
}
