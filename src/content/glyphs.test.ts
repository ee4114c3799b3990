import { getOutlineBounds, listOutlinePoints } from '@/sheet/geometry/outline';
import { FONT_FAMILIES } from '@/sheet/layout';

import { createContentDatabase } from './content-database';
import { getGlyphCoverage, loadHanGlyphs, loadLatinFaces } from './glyphs';
import { hanGlyphs } from './schema';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

function isClockwise(outline) {
  const points = listOutlinePoints(outline);
  const doubleArea = points.reduce((area, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return area + x * nextY - nextX * y;
  }, 0);
  return doubleArea > 0;
}

test('a kai glyph has one outline per stroke', async () => {
  const glyph = (await loadHanGlyphs(database, 'kai', '永')).get('永');

  expect(glyph).toMatchObject({ fontFamily: 'kai', hasStrokeOrder: true, outlines: { length: 5 } });
});

test('every stroke of every kai glyph has the same winding direction', async () => {
  const rows = await database.select().from(hanGlyphs);

  const mixedGlyphs = rows.filter((row) => row.hasStrokeOrder && !row.outlines.every(isClockwise));

  expect(mixedGlyphs.map((row) => row.character)).toEqual([]);
});

test.each(['kai', 'song', 'hei'])('%s has traditional and rare characters', async (fontFamily) => {
  expect(await getGlyphCoverage(database, fontFamily, '學隨𬨎玥珺〇')).toEqual({
    fallbackCharacters: [],
    missingCharacters: [],
  });
});

test('a character that the typeface lacks falls back to kai', async () => {
  const glyphs = await loadHanGlyphs(database, 'hand', '学學');

  expect([glyphs.get('学').fontFamily, glyphs.get('學').fontFamily]).toEqual(['hand', 'kai']);
});

test('a character in no typeface is absent', async () => {
  expect([...(await loadHanGlyphs(database, 'song', '永𠀀')).keys()]).toEqual(['永']);
});

test('coverage lists each fallback and missing character once', async () => {
  expect(await getGlyphCoverage(database, 'hand', '隨学𠀀學隨𠀀')).toEqual({
    fallbackCharacters: ['隨', '學'],
    missingCharacters: ['𠀀'],
  });
});

test.each(FONT_FAMILIES)('国 is centred in the em box in %s', async (fontFamily) => {
  const { outlines } = (await loadHanGlyphs(database, fontFamily, '国')).get('国');
  const { minX, minY, maxX, maxY } = getOutlineBounds(outlines);

  expect(Math.hypot((minX + maxX) / 2 - 512, (minY + maxY) / 2 - 512)).toBeLessThan(50);
});

test.each(FONT_FAMILIES)('。 is in the lower left quarter in %s', async (fontFamily) => {
  const { outlines } = (await loadHanGlyphs(database, fontFamily, '。')).get('。');
  const { maxX, minY } = getOutlineBounds([outlines[0]]);

  expect(maxX).toBeLessThan(512);
  expect(minY).toBeGreaterThan(512);
});

test('a cached glyph is not queried again', async () => {
  const executeQuery = jest.fn(async () => [['kai', '永', 1, new Uint8Array()]]);
  const countingDatabase = createContentDatabase({ executeQuery });

  await loadHanGlyphs(countingDatabase, 'kai', '永');
  await loadHanGlyphs(countingDatabase, 'kai', '永');

  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('a request larger than the cache returns every glyph and evicts older ones', async () => {
  const rows = await database
    .selectDistinct({ character: hanGlyphs.character })
    .from(hanGlyphs)
    .limit(2500);
  const olderGlyph = (await loadHanGlyphs(database, 'song', '永')).get('永');

  const glyphs = await loadHanGlyphs(
    database,
    'hei',
    rows.map((row) => row.character),
  );

  expect(glyphs.size).toBe(2500);
  expect((await loadHanGlyphs(database, 'song', '永')).get('永')).not.toBe(olderGlyph);
});

test.each(['pinyin', 'english'])('the %s face has pinyin letters and operators', async (face) => {
  const { glyphs } = (await loadLatinFaces(database))[face];

  expect([...' ~aZāǎǜǕńňǹḿêé×÷−·’'].filter((character) => !glyphs.has(character))).toEqual([]);
});

test.each([...'0123456789'])('the english digit %s is 700 units high', async (digit) => {
  const { outline } = (await loadLatinFaces(database)).english.glyphs.get(digit);
  const { minY, maxY } = getOutlineBounds([outline]);

  expect(Math.abs(maxY - minY - 700)).toBeLessThan(25);
});
