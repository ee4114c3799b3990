import type { ContentDatabase } from '@/content/content-database';
import { hanGlyphs } from '@/content/schema';
import { EM_UNITS, HAN_EM_PER_CELL, type Outline } from '@/sheet/glyph';
import { FONT_FAMILIES, type FontFamily } from '@/sheet/layout';

import { FONT_PATHS, readFontGlyphs } from '../glyphs/fonts';
import { orientClockwise } from '../glyphs/orient-clockwise';
import {
  createOutline,
  getGlyphSegments,
  parseSvgPath,
  transformSegments,
} from '../glyphs/path-segments';
import { insertRows } from '../insert-rows';
import { listCoveredCharacters } from '../sources/list-covered-characters';
import { readStrokeSources, SOURCE_BASELINE_Y } from '../sources/read-stroke-sources';

type HanGlyphRow = typeof hanGlyphs.$inferInsert;

interface HanFont {
  fontPath: string;
  /** Height of the visual centre above the baseline, in em units. */
  centerY: number;
  /** Side of the font's em as a fraction of a cell, chosen so that the fonts look equally large. */
  emPerCell: number;
}

/** The `kai` font supplies only the characters that have no stroke data. */
const HAN_FONTS: Record<FontFamily, HanFont> = {
  kai: { fontPath: FONT_PATHS.wenKai, centerY: 364, emPerCell: 0.78 },
  song: { fontPath: FONT_PATHS.notoSerif, centerY: 388, emPerCell: 0.76 },
  hei: { fontPath: FONT_PATHS.notoSans, centerY: 388, emPerCell: 0.76 },
  hand: { fontPath: FONT_PATHS.maShanZheng, centerY: 360, emPerCell: 0.86 },
};

const PUNCTUATION = [...'，。、；：？！“”‘’（）《》〈〉【】〔〕「」『』…—–～·．／－＿［］｛｝'];
const OPENING_QUOTES = '“‘';
const CLOSING_QUOTES = '”’';
const EM_CENTER = EM_UNITS / 2;

function createStrokeOutline(svgPath: string): Outline {
  const contour = transformSegments(parseSvgPath(svgPath), ([x, y]) => [x, SOURCE_BASELINE_Y - y]);
  return createOutline(orientClockwise(contour));
}

/**
 * Returns the x of the glyph's origin relative to the centre of the em. A narrow glyph is centred,
 * except that a quotation mark lies against the text that it encloses.
 */
function getOriginX(character: string, advanceWidth: number): number {
  if (OPENING_QUOTES.includes(character)) return EM_CENTER - advanceWidth;
  if (CLOSING_QUOTES.includes(character)) return -EM_CENTER;
  return -advanceWidth / 2;
}

function createFontRows(
  fontFamily: FontFamily,
  { fontPath, centerY, emPerCell }: HanFont,
  characters: readonly string[],
): HanGlyphRow[] {
  const scale = emPerCell / HAN_EM_PER_CELL;
  return [...readFontGlyphs(fontPath, characters)].map(([character, { glyph, unitScale }]) => {
    const originX = getOriginX(character, glyph.advanceWidth * unitScale);
    const segments = transformSegments(getGlyphSegments(glyph), ([x, y]) => [
      EM_CENTER + (originX + x * unitScale) * scale,
      EM_CENTER - (y * unitScale - centerY) * scale,
    ]);
    return { fontFamily, character, hasStrokeOrder: false, outlines: [createOutline(segments)] };
  });
}

export async function insertHanGlyphs(database: ContentDatabase): Promise<void> {
  const strokeSources = readStrokeSources();
  const strokeRows = [...strokeSources].map(([character, { paths }]): HanGlyphRow => ({
    fontFamily: 'kai',
    character,
    hasStrokeOrder: true,
    outlines: paths.map(createStrokeOutline),
  }));
  await insertRows(database, hanGlyphs, strokeRows);

  const characters = listCoveredCharacters();
  for (const fontFamily of FONT_FAMILIES) {
    const fontCharacters = characters.filter(
      (character) => fontFamily !== 'kai' || !strokeSources.has(character),
    );
    // The `hand` font centres its punctuation, which is not the mainland position.
    const punctuationFont = HAN_FONTS[fontFamily === 'hand' ? 'kai' : fontFamily];
    await insertRows(database, hanGlyphs, [
      ...createFontRows(fontFamily, HAN_FONTS[fontFamily], fontCharacters),
      ...createFontRows(fontFamily, punctuationFont, PUNCTUATION),
    ]);
  }
}
