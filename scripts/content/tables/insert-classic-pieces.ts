import type { ClassicPiece } from '@/content/classics';
import type { ContentDatabase } from '@/content/content-database';
import { normalizeSearchText } from '@/content/normalize-search-text';
import { classicPieces } from '@/content/schema';

import { insertRows } from '../insert-rows';
import { readClassicPieces } from '../sources/read-classic-pieces';

/** Has the title and the author in both orders, so that a query can name both. */
function createSearchText({ title, author, lines }: ClassicPiece): string {
  return [[title, author], [author, title], lines]
    .map((parts) => normalizeSearchText(parts.join('')))
    .join('\n');
}

export async function insertClassicPieces(database: ContentDatabase): Promise<void> {
  const rows = readClassicPieces().map((piece, sortIndex) => ({
    ...piece,
    sortIndex,
    searchText: createSearchText(piece),
  }));
  await insertRows(database, classicPieces, rows);
}
