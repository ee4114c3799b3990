import { getClassicPiece, listClassicPieces } from '@/content/classics';
import { DEFAULT_LAYOUT, PAPERS } from '@/sheet/layout';
import { getMaxColumnCount } from '@/sheet/page/page-frame';

import { listVerseLines } from './list-verse-lines';
import { openContentDatabase } from '../../../scripts/content/open-content-database';

test('each clause of a line has its stored readings', async () => {
  const database = await openContentDatabase();
  const piece = await getClassicPiece(database, 'three-character-classic-ren-zhi-chu');

  const [{ clauses }] = listVerseLines(piece);

  expect(clauses.map((tokens) => tokens.map(({ reading }) => reading))).toEqual([
    ['rén', 'zhī', 'chū'],
    ['xìng', 'běn', 'shàn'],
  ]);
});

test.each(PAPERS)('every line fits one row at the default cell size on %s', async (paper) => {
  const pieces = await listClassicPieces(await openContentDatabase());
  const columnCount = getMaxColumnCount({ ...DEFAULT_LAYOUT, paper });

  const longLines = pieces
    .flatMap(listVerseLines)
    .filter(({ text }) => [...text].length > columnCount);

  expect(longLines).toEqual([]);
});
