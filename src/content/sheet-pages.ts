import type { HanGlyph, LatinFaces } from '@/sheet/glyph';
import type { FontFamily } from '@/sheet/layout';
import { drawElements, listRequiredGlyphs } from '@/sheet/marks/draw-elements';
import { mergeMarks } from '@/sheet/marks/merge-marks';
import { composePage } from '@/sheet/page/compose-page';
import { composeThumbnail } from '@/sheet/page/compose-thumbnail';
import type { Mark, Page, Thumbnail } from '@/sheet/page/page';
import type { PageElement } from '@/sheet/page/page-element';
import { paginateSheet, type Pagination, type PaginationResult } from '@/sheet/page/paginate-sheet';
import { listHanTokens } from '@/sheet/rows/han-tokens';
import type { SheetDefinition } from '@/sheet/sheet';

import type { ContentDatabase } from './content-database';
import { getGlyphCoverage, loadHanGlyphs, loadLatinFaces } from './glyphs';

async function loadMarks(
  database: ContentDatabase,
  elements: readonly PageElement[],
  latinFaces: LatinFaces,
): Promise<Mark[]> {
  const hanGlyphs = new Map<FontFamily, ReadonlyMap<string, HanGlyph>>();
  for (const [fontFamily, characters] of listRequiredGlyphs(elements)) {
    hanGlyphs.set(fontFamily, await loadHanGlyphs(database, fontFamily, characters));
  }
  return drawElements(elements, hanGlyphs, latinFaces);
}

/** Resolves to the page count and page plans of `sheet`. It reads no Han glyph. */
export async function loadPagination(
  database: ContentDatabase,
  sheet: SheetDefinition,
): Promise<PaginationResult> {
  return paginateSheet(sheet, await loadLatinFaces(database));
}

/** Resolves to the marks of one page. It reads only the glyphs of that page. */
export async function loadPage(
  database: ContentDatabase,
  pagination: Pagination,
  pageIndex: number,
): Promise<Page> {
  const { elements, ...page } = composePage(pagination, pageIndex);
  return { ...page, marks: await loadMarks(database, elements, pagination.latinFaces) };
}

/** Resolves to a 4:3 crop around the first characters, also for a sheet past the page limit. */
export async function loadThumbnail(
  database: ContentDatabase,
  sheet: SheetDefinition,
): Promise<Thumbnail> {
  const latinFaces = await loadLatinFaces(database);
  const { crop, elements } = composeThumbnail(sheet, latinFaces);
  return { crop, marks: mergeMarks(await loadMarks(database, elements, latinFaces)) };
}

/** Resolves to the characters printed in regular script because the chosen typeface lacks them. */
export async function loadFallbackCharacters(
  database: ContentDatabase,
  { content, layout }: SheetDefinition,
): Promise<string[]> {
  if (content.kind !== 'han' || layout.exercise === 'dictation') return [];
  const characters = listHanTokens(content)
    .filter((token) => token.kind === 'character')
    .map((token) => token.character);
  const coverage = await getGlyphCoverage(database, layout.fontFamily, characters);
  return coverage.fallbackCharacters;
}
