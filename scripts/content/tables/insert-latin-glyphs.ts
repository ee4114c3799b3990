import { range, uniq } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';
import { LATIN_X_HEIGHTS } from '@/content/latin-metrics';
import { latinGlyphs } from '@/content/schema';
import type { LatinFaces, LatinGlyph } from '@/sheet/glyph';

import { FONT_PATHS, readFontGlyphs } from '../glyphs/fonts';
import { createOutline, getGlyphSegments, transformSegments } from '../glyphs/path-segments';
import { insertRows } from '../insert-rows';

const PINYIN_LETTERS = 'āáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜńňǹḿêếề';

const CHARACTERS = uniq([
  ...String.fromCodePoint(...range(0x20, 0x7f), ...range(0xa0, 0x100)),
  ...PINYIN_LETTERS,
  ...PINYIN_LETTERS.toUpperCase(),
  ...'−–—‘’“”…•€',
]);

function readLatinGlyphs(fontPath: string, scale: number): Map<string, LatinGlyph> {
  const glyphs = new Map<string, LatinGlyph>();
  for (const [character, { glyph, unitScale }] of readFontGlyphs(fontPath, CHARACTERS)) {
    const factor = unitScale * scale;
    const segments = transformSegments(getGlyphSegments(glyph), ([x, y]) => [
      x * factor,
      -y * factor,
    ]);
    glyphs.set(character, {
      outline: createOutline(segments),
      advanceWidth: Math.round(glyph.advanceWidth * factor),
    });
  }
  return glyphs;
}

function createRows(
  face: keyof LatinFaces,
  glyphs: ReadonlyMap<string, LatinGlyph>,
): (typeof latinGlyphs.$inferInsert)[] {
  return [...glyphs].map(([character, { outline, advanceWidth }]) => ({
    face,
    character,
    advanceWidth,
    outlines: [outline],
  }));
}

export async function insertLatinGlyphs(database: ContentDatabase): Promise<void> {
  // A later entry replaces an earlier one for the same character.
  const englishGlyphs = new Map([
    ...readLatinGlyphs(FONT_PATHS.andika, LATIN_X_HEIGHTS.english / LATIN_X_HEIGHTS.pinyin),
    ...readLatinGlyphs(FONT_PATHS.eduFoundation, 1),
  ]);
  await insertRows(database, latinGlyphs, [
    ...createRows('pinyin', readLatinGlyphs(FONT_PATHS.andika, 1)),
    ...createRows('english', englishGlyphs),
  ]);
}
