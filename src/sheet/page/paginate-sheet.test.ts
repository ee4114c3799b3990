import { loadLatinFaces } from '@/content/glyphs';

import { buildText, defineSheet, getContentDatabase } from '../../../test/sheet-pages';
import { applyExercise } from '../controls/layout-changes';
import { DEFAULT_LAYOUT } from '../layout';
import { composePage } from './compose-page';
import { paginateSheet } from './paginate-sheet';

async function paginateCharacters(characterCount, layout) {
  const sheet = defineSheet(buildText('永'.repeat(characterCount)), layout);
  return paginateSheet(sheet, await loadLatinFaces(await getContentDatabase()));
}

test.each([
  { characterCount: 0, expected: 1 },
  { characterCount: 10, expected: 1 },
  { characterCount: 11, expected: 2 },
  { characterCount: 600, expected: 60 },
])(
  'a drill of $characterCount characters has $expected pages',
  async ({ characterCount, expected }) => {
    const { pagination } = await paginateCharacters(characterCount);

    expect(pagination.pageCount).toBe(expected);
  },
);

test('a sheet of 61 pages is refused', async () => {
  expect(await paginateCharacters(601)).toEqual({ status: 'tooManyPages', pageCount: 61 });
});

test.each(['A4', 'Letter'])('2,000 characters as a passage take 42 pages of %s', async (paper) => {
  const { pagination } = await paginateCharacters(2000, {
    ...applyExercise(DEFAULT_LAYOUT, 'passage'),
    paper,
  });

  expect(pagination.pageCount).toBe(42);
});

test.each([
  { paper: 'A4', cellSizeMm: 12, columnCount: 15, xMm: 15 },
  { paper: 'A4', cellSizeMm: 15, columnCount: 12, xMm: 15 },
  { paper: 'A4', cellSizeMm: 20, columnCount: 9, xMm: 15 },
  { paper: 'Letter', cellSizeMm: 15, columnCount: 12, xMm: 17.95 },
])(
  '$paper centres $columnCount cells of $cellSizeMm mm',
  async ({ paper, cellSizeMm, columnCount, xMm }) => {
    const { pagination } = await paginateCharacters(1, { paper, cellSizeMm });

    expect(pagination.sheetRows.columnCount).toBe(columnCount);
    expect(pagination.frame.body.xMm).toBeCloseTo(xMm);
  },
);

test('composing a page that does not exist throws', async () => {
  const { pagination } = await paginateCharacters(1);

  expect(() => composePage(pagination, 1)).toThrow('pageIndex 1 is outside 0..0');
});
