import { range, uniq } from 'es-toolkit';

import type { ContentDatabase } from '@/content/content-database';
import { LATIN_X_HEIGHTS } from '@/content/latin-metrics';
import { latinGlyphs } from '@/content/schema';
import type { LatinFaces, LatinGlyph } from '@/sheet/glyph';

import { FONT_PATHS, readFontGlyphs } from '../glyphs/fonts';
import { createOutline, getGlyphSegments, transformSegments } from '../glyphs/path-segments';
import { createSchoolDigits } from '../glyphs/school-digits';
import { insertRows } from '../insert-rows';

const PINYIN_LETTERS = 'āáǎàēéěèīíǐìōóǒòūúǔùüǖǘǚǜńňǹḿêếề';

const CHARACTERS = uniq([
  ...String.fromCodePoint(...range(0x20, 0x7f), ...range(0xa0, 0x100)),
  ...PINYIN_LETTERS,
  ...PINYIN_LETTERS.toUpperCase(),
  ...'−–—‘’“”…•€',
]);

interface GlyphStyle {
  scaleX: number;
  scaleY: number;
  /** Horizontal shift per unit of height. */
  slant: number;
}

const ORIGINAL_STYLE: GlyphStyle = { scaleX: 1, scaleY: 1, slant: 0 };
/** Matches the `pinyin` font to the x-height, width and slant of the `english` font. */
const ENGLISH_FALLBACK_STYLE: GlyphStyle = {
  scaleX: 0.7,
  scaleY: LATIN_X_HEIGHTS.english / LATIN_X_HEIGHTS.pinyin,
  slant: 0.11,
};

function readLatinGlyphs(
  fontPath: string,
  { scaleX, scaleY, slant }: GlyphStyle,
): Map<string, LatinGlyph> {
  const glyphs = new Map<string, LatinGlyph>();
  for (const [character, { glyph, unitScale }] of readFontGlyphs(fontPath, CHARACTERS)) {
    const segments = transformSegments(getGlyphSegments(glyph), ([x, y]) => [
      (x * scaleX + y * scaleY * slant) * unitScale,
      -y * scaleY * unitScale,
    ]);
    glyphs.set(character, {
      outline: createOutline(segments),
      advanceWidth: Math.round(glyph.advanceWidth * scaleX * unitScale),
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
    ...readLatinGlyphs(FONT_PATHS.andika, ENGLISH_FALLBACK_STYLE),
    ...readLatinGlyphs(FONT_PATHS.eduFoundation, ORIGINAL_STYLE),
    ...createSchoolDigits(),
  ]);
  await insertRows(database, latinGlyphs, [
    ...createRows('pinyin', readLatinGlyphs(FONT_PATHS.andika, ORIGINAL_STYLE)),
    ...createRows('english', englishGlyphs),
  ]);
}
