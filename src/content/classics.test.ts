import { listHanCharacters } from '@/pinyin/han-characters';

import {
  getClassicPiece,
  listClassicCollections,
  listClassicPieces,
  searchClassicPieces,
} from './classics';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test('the collections are listed in display order with their piece counts', async () => {
  expect(await listClassicCollections(database)).toEqual([
    { id: 'tang', pieceCount: 45 },
    { id: 'song', pieceCount: 36 },
    { id: 'bookOfSongs', pieceCount: 10 },
    { id: 'threeCharacterClassic', pieceCount: 7 },
    { id: 'hundredFamilySurnames', pieceCount: 4 },
    { id: 'thousandCharacterClassic', pieceCount: 8 },
    { id: 'standardsForStudents', pieceCount: 8 },
  ]);
});

test.each([
  { input: 'threeCharacterClassic', expected: 1140 },
  { input: 'hundredFamilySurnames', expected: 568 },
  { input: 'thousandCharacterClassic', expected: 1000 },
  { input: 'standardsForStudents', expected: 1080 },
  { input: undefined, expected: 6857 },
])('collection $input has $expected characters', async ({ input, expected }) => {
  const pieces = await listClassicPieces(database, input);

  expect(listHanCharacters(pieces.flatMap((piece) => piece.lines).join(''))).toHaveLength(expected);
});

test('a piece has its lines and readings', async () => {
  expect(await getClassicPiece(database, 'tang-yong-e')).toEqual({
    id: 'tang-yong-e',
    collection: 'tang',
    title: '咏鹅',
    author: '骆宾王',
    dynasty: '唐',
    lines: ['鹅，鹅，鹅，', '曲项向天歌。', '白毛浮绿水，', '红掌拨清波。'],
    pinyin: ['é é é', 'qū xiàng xiàng tiān gē', 'bái máo fú lǜ shuǐ', 'hóng zhǎng bō qīng bō'],
  });
});

test('an unknown id has no piece', async () => {
  expect(await getClassicPiece(database, 'unknown')).toBeNull();
});

test.each([
  { input: '静夜', expected: ['静夜思'] },
  { input: '骆宾王', expected: ['咏鹅'] },
  { input: '李白 《静夜思》', expected: ['静夜思'] },
  { input: '明月光, 疑是\n地上霜', expected: ['静夜思'] },
  { input: '明⽉光', expected: ['静夜思'] },
  { input: '%', expected: [] },
  { input: '静_思', expected: [] },
  { input: ' ', expected: [] },
])('searching for $input finds $expected', async ({ input, expected }) => {
  expect((await searchClassicPieces(database, input)).map((piece) => piece.title)).toEqual(
    expected,
  );
});

test('title matches come before text matches', async () => {
  const [firstPiece] = await searchClassicPieces(database, '雪');

  expect(firstPiece.title).toContain('雪');
});
