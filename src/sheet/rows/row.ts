import type { Box } from '../page/page';
import type { PageElement } from '../page/page-element';

export interface RowPosition {
  xMm: number;
  yMm: number;
  /** False where the row touches the one above it. */
  hasTopEdge: boolean;
}

/** A band across the page. Pagination reads only its size; `compose` runs for a page on demand. */
export interface Row {
  heightMm: number;
  /** Space above the row, except at the top of a page. */
  gapMm: number;
  /** The models or prompts in the row. */
  text: string;
  compose(position: RowPosition): PageElement[];
}

/** The body of a sheet before pagination. */
export interface SheetRows {
  /** The width of every row, in cells. */
  columnCount: number;
  /** The rows of a group stay on one page, unless the group is taller than a page. */
  groups: Row[][];
  /** Repeated to complete the last page. */
  emptyRow: Row | null;
  /** Printed above the rows. */
  subtitle?: string | null;
  /** The columns that a thumbnail shows, where the first four would be a poor choice. */
  thumbnailColumns?: { startIndex: number; count: number };
}

export function createCellBox(xMm: number, yMm: number, cellSizeMm: number): Box {
  return { xMm, yMm, widthMm: cellSizeMm, heightMm: cellSizeMm };
}
