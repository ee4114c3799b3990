import { range } from 'es-toolkit';

import {
  CELL_UNITS,
  getBorderOutline,
  getGridCellOutlines,
  GUIDE_DASH_UNITS,
} from '../geometry/grid-outlines';
import { createShape } from '../geometry/outline';
import type { Outline } from '../glyph';
import type { Layout } from '../layout';
import { PALETTES } from './palette';
import type { Mark, MarkGeometry, Pen, Shape } from '../page/page';

export const BORDER_PEN: Pen = { widthMm: 0.22 };
const GUIDE_WIDTH_MM = 0.12;

/** Adjoining cells of one row, from the top left corner of the first. */
export interface CellRun {
  xMm: number;
  yMm: number;
  cellCount: number;
  /** False below another row, whose bottom edge would otherwise be drawn twice and look darker. */
  hasTopEdge: boolean;
}

type Origin = Pick<CellRun, 'xMm' | 'yMm'>;

/** Returns the transform of shapes that are measured in `CELL_UNITS` from `origin`. */
export function getCellTransform(
  { cellSizeMm }: Layout,
  { xMm, yMm }: Origin,
): Pick<MarkGeometry, 'xMm' | 'yMm' | 'scaleX' | 'scaleY'> {
  const scale = cellSizeMm / CELL_UNITS;
  return { xMm, yMm, scaleX: scale, scaleY: scale };
}

export function repeatOutline(outline: Outline, cellCount: number): Shape[] {
  return range(cellCount).map((cellIndex) => createShape(outline, cellIndex * CELL_UNITS));
}

export function getGuidePen({ cellSizeMm }: Layout): Pen {
  const [dash, gap] = GUIDE_DASH_UNITS;
  const scale = cellSizeMm / CELL_UNITS;
  return { widthMm: GUIDE_WIDTH_MM, dashMm: [dash * scale, gap * scale] };
}

function createBorderMark(layout: Layout, run: CellRun, role: 'border' | 'unusedCell'): Mark {
  return {
    ...getCellTransform(layout, run),
    role,
    text: layout.gridType,
    shapes: [createShape(getBorderOutline(run.cellCount, run.hasTopEdge))],
    color: PALETTES[layout.gridColor][role],
    pen: BORDER_PEN,
  };
}

export function createGridMarks(layout: Layout, run: CellRun): Mark[] {
  if (layout.gridType === 'blank') return [];
  const border = createBorderMark(layout, run, 'border');
  const { guides } = getGridCellOutlines(layout.gridType);
  if (guides.length === 0) return [border];
  const guide: Mark = {
    ...border,
    role: 'guide',
    shapes: repeatOutline(guides, run.cellCount),
    color: PALETTES[layout.gridColor].guide,
    pen: getGuidePen(layout),
  };
  return [guide, border];
}

/** Returns the faint plain boxes that complete a row after its last repeat. */
export function createUnusedCellMarks(layout: Layout, run: CellRun): Mark[] {
  if (layout.gridType === 'blank' || run.cellCount === 0) return [];
  return [createBorderMark(layout, run, 'unusedCell')];
}
