import { createClassicContent, getClassicTitle } from './classic-content';
import { getClassicPiece } from './classics';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

test('selected lines keep the order of the piece and their stored readings', async () => {
  const piece = await getClassicPiece(database, 'tang-yong-e');

  expect(createClassicContent(piece, [1, 0])).toMatchObject({
    text: '鹅，鹅，鹅，\n曲项向天歌。',
    readings: ['é', 'é', 'é', 'qū', 'xiàng', 'xiàng', 'tiān', 'gē'],
    isVerse: true,
  });
});

test.each([
  ['tang-yong-e', '咏鹅', '唐·骆宾王'],
  ['book-of-songs-guan-ju', '关雎', '先秦·诗经'],
  ['three-character-classic-ren-zhi-chu', '三字经·人之初', '宋·王应麟'],
  ['hundred-family-surnames-zhao-qian-sun-li', '百家姓·赵钱孙李', '宋'],
])('%s has the title %s and the attribution %s', async (id, title, attribution) => {
  const piece = await getClassicPiece(database, id);

  expect([getClassicTitle(piece), createClassicContent(piece).attribution]).toEqual([
    title,
    attribution,
  ]);
});
