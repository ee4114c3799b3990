import type { Box } from './page';
import type { Row, RowPosition, SheetRows } from '../rows/row';

/** Absorbs floating-point error in a sum of heights that exactly fills a page. */
const HEIGHT_TOLERANCE_MM = 1e-6;

export interface PositionedRow extends RowPosition {
  row: Row;
}

/** The rows of one page, from top to bottom. */
export type PagePlan = readonly PositionedRow[];

function getGroupHeightMm(rows: readonly Row[]): number {
  return rows.reduce((heightMm, row) => heightMm + row.gapMm + row.heightMm, 0);
}

/** Distributes the rows over pages whose printable region is `body`. Returns at least one page. */
export function paginateRows({ groups, emptyRow }: SheetRows, body: Box): PagePlan[] {
  let page: PositionedRow[] = [];
  let usedHeightMm = 0;
  const pages = [page];

  function canFitHeight(heightMm: number): boolean {
    return page.length === 0 || usedHeightMm + heightMm <= body.heightMm + HEIGHT_TOLERANCE_MM;
  }

  function startPage(): void {
    page = [];
    usedHeightMm = 0;
    pages.push(page);
  }

  function appendRow(row: Row): void {
    if (!canFitHeight(row.gapMm + row.heightMm)) startPage();
    const isFirst = page.length === 0;
    const topMm = isFirst ? 0 : usedHeightMm + row.gapMm;
    page.push({ row, xMm: body.xMm, yMm: body.yMm + topMm, hasTopEdge: isFirst || row.gapMm > 0 });
    usedHeightMm = topMm + row.heightMm;
  }

  for (const group of groups) {
    if (!canFitHeight(getGroupHeightMm(group))) startPage();
    group.forEach(appendRow);
  }
  while (emptyRow && canFitHeight(getGroupHeightMm([emptyRow]))) appendRow(emptyRow);
  return pages;
}
