import { range } from 'es-toolkit';

import { getDirectionOutline } from '../geometry/direction-outline';
import { CELL_UNITS } from '../geometry/grid-outlines';
import { createShape } from '../geometry/outline';
import { getPenPatternOutline, PEN_PATTERN_STROKES } from '../geometry/pen-patterns';
import type { Layout } from '../layout';
import { repeatOutline } from '../marks/grid-marks';
import { flattenColor, MODEL_COLOR, PALETTES } from '../marks/palette';
import type { Mark } from '../page/page';
import { createPageFrame, getMaxColumnCount } from '../page/page-frame';
import type { PenControlContent, PenPatternId } from '../sheet-content';
import type { Row, RowPosition, SheetRows } from './row';

const ROW_GAP_MM = 2.5;
/** Keeps the start dot of a wave or zigzag inside the margin. */
const ROW_INSET_MM = 1;
const TRACE_OPACITY = 0.45;
const PEN = { widthMm: 0.45 };

function composePattern(
  layout: Layout,
  patternId: PenPatternId,
  { xMm, yMm }: RowPosition,
): Mark[] {
  const palette = PALETTES[layout.gridColor];
  const outline = getPenPatternOutline(patternId);
  const shapes = repeatOutline(outline, getMaxColumnCount(layout));
  // The inner squares are too close together for markers of their own.
  const strokes = PEN_PATTERN_STROKES[patternId].slice(
    0,
    patternId === 'nestedSquare' ? 1 : undefined,
  );
  const direction = createShape(getDirectionOutline(strokes));
  const scale = (layout.cellSizeMm - (2 * ROW_INSET_MM) / shapes.length) / CELL_UNITS;
  const geometry = { text: patternId, xMm: xMm + ROW_INSET_MM, yMm, scaleX: scale, scaleY: scale };
  const traceColor = flattenColor(palette.trace, TRACE_OPACITY);
  return [
    { ...geometry, role: 'trace', shapes: shapes.slice(1), color: traceColor, pen: PEN },
    { ...geometry, role: 'model', shapes: shapes.slice(0, 1), color: MODEL_COLOR, pen: PEN },
    { ...geometry, role: 'direction', shapes: [direction], color: palette.border },
  ];
}

/** Returns the number of pattern rows that one page holds. */
export function getPenRowsPerPage(layout: Layout): number {
  const { body } = createPageFrame(layout, getMaxColumnCount(layout), false);
  return Math.floor((body.heightMm + ROW_GAP_MM) / (layout.cellSizeMm + ROW_GAP_MM));
}

/** Exactly `rowsPerPattern` rows of each pattern, on blank ruling. */
export function createPenControlRows(content: PenControlContent, layout: Layout): SheetRows {
  const groups = content.patternIds.flatMap((patternId) => {
    const row: Row = {
      heightMm: layout.cellSizeMm,
      gapMm: ROW_GAP_MM,
      text: '',
      compose: (position) => composePattern(layout, patternId, position),
    };
    return range(content.rowsPerPattern).map(() => [row]);
  });
  return { columnCount: getMaxColumnCount(layout), groups, emptyRow: null };
}
