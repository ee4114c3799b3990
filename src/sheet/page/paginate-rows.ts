import type { Box } from './page';
import type { Row, RowPosition, SheetRows } from '../rows/row';

/** Absorbs floating-point error in a sum of heights that exactly fills a page. */
const HEIGHT_TOLERANCE_MM = 1e-6;

export interface PlacedRow extends RowPosition {
  row: Row;
}

/** The rows of one page, from top to bottom. */
export type PagePlan = readonly PlacedRow[];

function getGroupHeightMm(rows: readonly Row[]): number {
  return rows.reduce((heightMm, row) => heightMm + row.gapMm + row.heightMm, 0);
}

/** Distributes the rows over pages whose printable region is `body`. Returns at least one page. */
export function paginateRows({ groups, emptyRow }: SheetRows, body: Box): PagePlan[] {
  let page: PlacedRow[] = [];
  let usedHeightMm = 0;
  const pages = [page];

  function hasRoomFor(heightMm: number): boolean {
    return page.length === 0 || usedHeightMm + heightMm <= body.heightMm + HEIGHT_TOLERANCE_MM;
  }

  function startPage(): void {
    page = [];
    usedHeightMm = 0;
    pages.push(page);
  }

  function placeRow(row: Row): void {
    if (!hasRoomFor(row.gapMm + row.heightMm)) startPage();
    const isFirst = page.length === 0;
    const topMm = isFirst ? 0 : usedHeightMm + row.gapMm;
    page.push({ row, xMm: body.xMm, yMm: body.yMm + topMm, hasTopEdge: isFirst || row.gapMm > 0 });
    usedHeightMm = topMm + row.heightMm;
  }

  for (const group of groups) {
    if (!hasRoomFor(getGroupHeightMm(group))) startPage();
    group.forEach(placeRow);
  }
  while (emptyRow && hasRoomFor(getGroupHeightMm([emptyRow]))) placeRow(emptyRow);
  return pages;
}
