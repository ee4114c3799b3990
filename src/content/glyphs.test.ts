import { FONT_FAMILIES } from '@/sheet/layout';

import { createContentDatabase } from './content-database';
import { getGlyphCoverage, loadHanGlyphs, loadLatinFaces } from './glyphs';
import { hanGlyphs } from './schema';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let database;
beforeAll(async () => {
  database = await openContentDatabase();
});

function listPoints(outline) {
  const points = [];
  for (let index = 0; index < outline.length;) {
    const pointCount = [1, 1, 2, 3, 0][outline[index++]];
    for (let count = 0; count < pointCount; count++)
      points.push([outline[index++], outline[index++]]);
  }
  return points;
}

function getBounds(outline) {
  const points = listPoints(outline);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function isClockwise(outline) {
  const points = listPoints(outline);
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
  const { left, right, top, bottom } = getBounds(outlines.flat());

  expect(Math.hypot((left + right) / 2 - 512, (top + bottom) / 2 - 512)).toBeLessThan(50);
});

test.each(FONT_FAMILIES)('。 is in the lower left quarter in %s', async (fontFamily) => {
  const { outlines } = (await loadHanGlyphs(database, fontFamily, '。')).get('。');
  const { right, top } = getBounds(outlines[0]);

  expect(right).toBeLessThan(512);
  expect(top).toBeGreaterThan(512);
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
  const { top, bottom } = getBounds(
    (await loadLatinFaces(database)).english.glyphs.get(digit).outline,
  );

  expect(Math.abs(bottom - top - 700)).toBeLessThan(25);
});
