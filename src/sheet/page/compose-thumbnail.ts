import type { LatinFaces } from '../glyph';
import type { SheetDefinition } from '../sheet';
import type { Box } from './page';
import { isMark, type PageElement } from './page-element';
import { createPagination } from './paginate-sheet';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;

const DEFAULT_COLUMNS = { startIndex: 0, count: 4 };
/** Less than the space around a glyph in its cell, so that no part of a neighbour shows. */
const PADDING_PER_CELL = 0.06;

/** Returns a crop around the first characters of `sheet`, and only the elements that it shows. */
export function composeThumbnail(
  sheet: SheetDefinition,
  latinFaces: LatinFaces,
): { crop: Box; elements: PageElement[] } {
  const { sheetRows, frame, pagePlans } = createPagination(sheet, latinFaces);
  const { cellSizeMm } = sheet.layout;
  const { startIndex, count } = sheetRows.thumbnailColumns ?? DEFAULT_COLUMNS;
  const paddingMm = cellSizeMm * PADDING_PER_CELL;
  const widthMm = count * cellSizeMm + 2 * paddingMm;
  const crop = {
    xMm: frame.body.xMm + startIndex * cellSizeMm - paddingMm,
    yMm: frame.body.yMm - paddingMm,
    widthMm,
    heightMm: widthMm / THUMBNAIL_ASPECT_RATIO,
  };
  const rightMm = crop.xMm + crop.widthMm - 2 * paddingMm;
  // A row that starts less than half a cell above the bottom of the crop is omitted.
  const bottomMm = crop.yMm + crop.heightMm - cellSizeMm / 2;
  const elements = (pagePlans[0] ?? [])
    .filter(({ yMm }) => yMm < bottomMm)
    .flatMap(({ row, ...position }) => row.compose(position))
    .filter((element) =>
      isMark(element)
        ? element.xMm < rightMm
        : element.box.xMm < rightMm && element.box.yMm < bottomMm,
    );
  return { crop, elements };
}
