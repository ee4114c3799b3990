import type { LatinFaces } from '../glyph';
import type { SheetRows } from '../rows/row';
import { createSheetRows } from '../rows/sheet-rows';
import { MAX_PAGE_COUNT, type SheetDefinition } from '../sheet';
import { createPageFrame, type PageFrame } from './page-frame';
import { paginateRows, type PagePlan } from './paginate-rows';

export interface Pagination {
  sheet: SheetDefinition;
  latinFaces: LatinFaces;
  sheetRows: SheetRows;
  frame: PageFrame;
  pageCount: number;
  pagePlans: readonly PagePlan[];
}

export type PaginationResult =
  { status: 'ok'; pagination: Pagination } | { status: 'tooManyPages'; pageCount: number };

/** Plans every page of `sheet`, however many there are. */
export function createPagination(sheet: SheetDefinition, latinFaces: LatinFaces): Pagination {
  const sheetRows = createSheetRows(sheet, latinFaces);
  const frame = createPageFrame(sheet.layout, sheetRows.columnCount, !!sheetRows.subtitle);
  const pagePlans = paginateRows(sheetRows, frame.body);
  return { sheet, latinFaces, sheetRows, frame, pageCount: pagePlans.length, pagePlans };
}

/** Plans the pages of `sheet` without any Han glyph, and refuses more than `MAX_PAGE_COUNT`. */
export function paginateSheet(sheet: SheetDefinition, latinFaces: LatinFaces): PaginationResult {
  const pagination = createPagination(sheet, latinFaces);
  const { pageCount } = pagination;
  if (pageCount > MAX_PAGE_COUNT) return { status: 'tooManyPages', pageCount };
  return { status: 'ok', pagination };
}
