import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { HanGlyph, LatinFace, LatinFaces, LatinGlyph, Outline } from '@/sheet/glyph';
import type { FontFamily } from '@/sheet/layout';

import type { ContentDatabase } from './content-database';
import { isOneOf } from './is-one-of';
import { LATIN_X_HEIGHTS } from './latin-metrics';
import { decodeOutlines } from './outline-codec';
import { hanGlyphs, latinGlyphs } from './schema';

interface GlyphCoverage {
  /** Characters that the requested typeface lacks and that are drawn in `kai`. */
  fallbackCharacters: string[];
  /** Characters that no typeface has. */
  missingCharacters: string[];
}

const FALLBACK_FONT_FAMILY: FontFamily = 'kai';
/** Holds the distinct characters of the largest sheet. */
const MAX_CACHED_GLYPH_COUNT = 2000;

/** Keyed by requested font family and character, least recently used first. */
const glyphCaches = new WeakMap<ContentDatabase, Map<string, HanGlyph>>();
const latinFacesCache = new WeakMap<ContentDatabase, LatinFaces>();

/** Runs `select` for `fontFamily`, then for the fallback with the characters that it lacks. */
async function selectWithFallback<Row extends { character: string }>(
  fontFamily: FontFamily,
  characters: readonly string[],
  select: (condition: SQL | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  if (characters.length === 0) return [];
  const rows = await select(
    and(eq(hanGlyphs.fontFamily, fontFamily), isOneOf(hanGlyphs.character, characters)),
  );
  if (fontFamily === FALLBACK_FONT_FAMILY) return rows;
  const foundCharacters = new Set(rows.map((row) => row.character));
  const remainingCharacters = characters.filter((character) => !foundCharacters.has(character));
  return rows.concat(await selectWithFallback(FALLBACK_FONT_FAMILY, remainingCharacters, select));
}

/** Falls back to `kai` for each character. A character in no typeface is absent from the map. */
export async function loadHanGlyphs(
  database: ContentDatabase,
  fontFamily: FontFamily,
  characters: Iterable<string>,
): Promise<ReadonlyMap<string, HanGlyph>> {
  const cache = glyphCaches.get(database) ?? new Map<string, HanGlyph>();
  glyphCaches.set(database, cache);
  const glyphs = new Map<string, HanGlyph>();
  const uncachedCharacters: string[] = [];
  for (const character of new Set(characters)) {
    const glyph = cache.get(fontFamily + character);
    if (glyph) glyphs.set(character, glyph);
    else uncachedCharacters.push(character);
  }

  const loadedGlyphs = await selectWithFallback(fontFamily, uncachedCharacters, (condition) =>
    database.select().from(hanGlyphs).where(condition),
  );
  for (const glyph of loadedGlyphs) glyphs.set(glyph.character, glyph);

  for (const [character, glyph] of glyphs) {
    cache.delete(fontFamily + character);
    cache.set(fontFamily + character, glyph);
  }
  for (const key of cache.keys()) {
    if (cache.size <= MAX_CACHED_GLYPH_COUNT) break;
    cache.delete(key);
  }
  return glyphs;
}

/** Reads only the index. Each list has distinct characters in order of first occurrence. */
export async function getGlyphCoverage(
  database: ContentDatabase,
  fontFamily: FontFamily,
  characters: Iterable<string>,
): Promise<GlyphCoverage> {
  const distinctCharacters = [...new Set(characters)];
  const rows = await selectWithFallback(fontFamily, distinctCharacters, (condition) =>
    database
      .select({ character: hanGlyphs.character, fontFamily: hanGlyphs.fontFamily })
      .from(hanGlyphs)
      .where(condition),
  );
  const fontFamilies = new Map(rows.map((row) => [row.character, row.fontFamily]));
  return {
    fallbackCharacters: distinctCharacters.filter(
      (character) => fontFamilies.has(character) && fontFamilies.get(character) !== fontFamily,
    ),
    missingCharacters: distinctCharacters.filter((character) => !fontFamilies.has(character)),
  };
}

/** Decodes the outline on first use: a sheet draws few of a face's glyphs, and pagination none. */
function createLatinGlyph(advanceWidth: number, outlineBytes: Uint8Array): LatinGlyph {
  let outline: Outline | undefined;
  return {
    advanceWidth,
    get outline() {
      outline ??= decodeOutlines(outlineBytes)[0] ?? [];
      return outline;
    },
  };
}

async function selectLatinFace(
  database: ContentDatabase,
  face: keyof LatinFaces,
): Promise<LatinFace> {
  const rows = await database
    .select({
      character: latinGlyphs.character,
      advanceWidth: latinGlyphs.advanceWidth,
      outlineBytes: sql<Uint8Array>`${latinGlyphs.outlines}`,
    })
    .from(latinGlyphs)
    .where(eq(latinGlyphs.face, face));
  return {
    xHeight: LATIN_X_HEIGHTS[face],
    glyphs: new Map(
      rows.map((row) => [row.character, createLatinGlyph(row.advanceWidth, row.outlineBytes)]),
    ),
  };
}

export async function loadLatinFaces(database: ContentDatabase): Promise<LatinFaces> {
  const faces = latinFacesCache.get(database) ?? {
    pinyin: await selectLatinFace(database, 'pinyin'),
    english: await selectLatinFace(database, 'english'),
  };
  latinFacesCache.set(database, faces);
  return faces;
}
