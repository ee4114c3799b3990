import { range } from 'es-toolkit';

import { EM_UNITS, type Outline } from '../glyph';
import type { GridType } from '../layout';
import { createLineOutline, type FlatPolyline } from './outline';

/** Side of a cell in the outlines of grids, pen patterns and digits. */
export const CELL_UNITS = EM_UNITS;

/** A dash and a gap of a guide. Thirteen dashes span a cell, so the middle ones form a cross. */
export const GUIDE_DASH_UNITS = [48, (CELL_UNITS - 13 * 48) / 12] as const;

function listCrossingLines(position: number): FlatPolyline[] {
  return [
    [0, position, CELL_UNITS, position],
    [position, 0, position, CELL_UNITS],
  ];
}

const CENTER_LINES = listCrossingLines(CELL_UNITS / 2);
const DIAGONALS = [
  [0, 0, CELL_UNITS, CELL_UNITS],
  [CELL_UNITS, 0, 0, CELL_UNITS],
];
const GUIDE_LINES: Record<GridType, FlatPolyline[]> = {
  field: CENTER_LINES,
  rice: [...CENTER_LINES, ...DIAGONALS],
  nine: [...listCrossingLines(CELL_UNITS / 3), ...listCrossingLines((2 * CELL_UNITS) / 3)],
  cross: DIAGONALS,
  square: [],
  blank: [],
};

/** Returns the borders of `cellCount` adjoining cells, with each shared edge drawn once. */
export function getBorderOutline(cellCount: number, hasTopEdge: boolean): Outline {
  const width = cellCount * CELL_UNITS;
  return createLineOutline([
    ...(hasTopEdge ? [[0, 0, width, 0]] : []),
    [0, CELL_UNITS, width, CELL_UNITS],
    ...range(0, width + 1, CELL_UNITS).map((x) => [x, 0, x, CELL_UNITS]),
  ]);
}

/** Returns the lines to stroke for one cell of side `CELL_UNITS`. Either outline may be empty. */
export function getGridCellOutlines(gridType: GridType): { border: Outline; guides: Outline } {
  return {
    border: gridType === 'blank' ? [] : getBorderOutline(1, true),
    guides: createLineOutline(GUIDE_LINES[gridType]),
  };
}
