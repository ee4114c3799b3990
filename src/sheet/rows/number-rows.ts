import { chunk, range } from 'es-toolkit';

import { CELL_UNITS } from '../geometry/grid-outlines';
import { NUMBER_OUTLINES } from '../geometry/number-outlines';
import { createShape } from '../geometry/outline';
import type { Layout } from '../layout';
import { createGridMarks, getCellTransform } from '../marks/grid-marks';
import { applyInk, MODEL_INK, type Ink } from '../marks/ink';
import type { Mark } from '../page/page';
import { getMaxColumnCount } from '../page/page-frame';
import type { NumbersContent } from '../sheet-content';
import { createCopyRows, listRowInks, MIN_COPIES_PER_ROW } from './copy-rows';
import type { Row, RowPosition, SheetRows } from './row';
import { wrapWords } from './wrap-words';

const SYMBOLS_PER_CELL = 2;
const ROW_GAP_PER_CELL = 1 / 3;
const PEN_WIDTH_PER_CELL = 0.045;
const MIN_SUM_GAP_CELLS = 0.5;

function listSymbols(line: string): string[] {
  return [...line.replaceAll(' ', '')];
}

function getCellCount(line: string): number {
  return Math.ceil(listSymbols(line).length / SYMBOLS_PER_CELL);
}

/** Includes the answer, which has no more digits than the operands have together. */
function getSumCellCount(sum: string): number {
  const digitCount = sum.replace(/[^\d.]/g, '').length;
  return getCellCount(sum) + Math.max(1, Math.ceil(digitCount / SYMBOLS_PER_CELL));
}

/** Writes `line` from `column`, with one digit or sign in each half of a cell. */
function createLineMarks(
  layout: Layout,
  line: string,
  ink: Ink,
  { xMm, yMm }: RowPosition,
  column: number,
): Mark[] {
  const shapes = listSymbols(line).flatMap((symbol, index) => {
    const outline = NUMBER_OUTLINES[symbol];
    return outline ? [createShape(outline, (index * CELL_UNITS) / SYMBOLS_PER_CELL)] : [];
  });
  const transform = getCellTransform(layout, { xMm: xMm + column * layout.cellSizeMm, yMm });
  const pen = { widthMm: layout.cellSizeMm * PEN_WIDTH_PER_CELL };
  return applyInk({ ...transform, text: line, shapes, pen }, ink);
}

function createRow(layout: Layout, text: string, compose: Row['compose']): Row {
  const { cellSizeMm } = layout;
  return { heightMm: cellSizeMm, gapMm: cellSizeMm * ROW_GAP_PER_CELL, text, compose };
}

/** Returns a full row of cells with one copy of `line` per ink, `pitchCells` apart. */
function createCopyRow(layout: Layout, line: string, inks: readonly Ink[], pitchCells = 0): Row {
  return createRow(layout, inks[0]?.role === 'model' ? line : '', (position) => [
    ...createGridMarks(layout, { ...position, cellCount: getMaxColumnCount(layout) }),
    ...inks.flatMap((ink, index) =>
      createLineMarks(layout, line, ink, position, index * pitchCells),
    ),
  ]);
}

/** Repeats a short number along one row. A longer line wraps, and is copied row by row. */
function createCopyGroups(layout: Layout, line: string, emptyRow: Row): Row[][] {
  const columnCount = getMaxColumnCount(layout);
  // At least one empty half cell separates the copies.
  const pitchCells = Math.ceil((listSymbols(line).length + 1) / SYMBOLS_PER_CELL);
  const copyCount = Math.floor(columnCount / pitchCells);
  if (copyCount >= MIN_COPIES_PER_ROW) {
    return [[createCopyRow(layout, line, listRowInks(layout, copyCount), pitchCells)]];
  }
  const terms = (line.match(/\S+ */g) ?? []).map((term) => [...term]);
  return wrapWords(terms, columnCount * SYMBOLS_PER_CELL, (symbol) => (symbol === ' ' ? 0 : 1))
    .map((symbols) => symbols.join('').trim())
    .map((part) => createCopyRows(layout, (ink) => createCopyRow(layout, part, [ink]), emptyRow));
}

/** Sets `sums` in equal columns, each in its own block of cells. Empty blocks complete a row. */
function createSumGroups(layout: Layout, sums: readonly string[]): Row[][] {
  const columnCount = getMaxColumnCount(layout);
  const cellCount = Math.max(0, ...sums.map(getSumCellCount));
  const sumsPerRow = Math.floor(
    (columnCount + MIN_SUM_GAP_CELLS) / (cellCount + MIN_SUM_GAP_CELLS),
  );
  const pitchCells = (columnCount - cellCount) / Math.max(1, sumsPerRow - 1);
  return chunk(sums, sumsPerRow).map((rowSums) => [
    createRow(layout, rowSums.join(' '), (position) =>
      range(sumsPerRow).flatMap((index) => [
        ...createGridMarks(layout, {
          ...position,
          xMm: position.xMm + index * pitchCells * layout.cellSizeMm,
          cellCount,
        }),
        ...(rowSums[index]
          ? createLineMarks(layout, rowSums[index], MODEL_INK, position, index * pitchCells)
          : []),
      ]),
    ),
  ]);
}

/** Returns whether `line` is set as a sum to answer. Any other line is traced and copied. */
export function isSum(line: string, layout: Layout): boolean {
  return line.endsWith('=') && getSumCellCount(line) <= getMaxColumnCount(layout);
}

/** Digits and sums, always in the field grid. */
export function createNumberRows(content: NumbersContent, sheetLayout: Layout): SheetRows {
  const layout: Layout = { ...sheetLayout, gridType: 'field' };
  const emptyRow = createCopyRow(layout, '', []);
  const groups: Row[][] = [];
  let sums: string[] = [];
  for (const line of content.lines) {
    if (isSum(line, layout)) {
      sums.push(line);
    } else {
      groups.push(...createSumGroups(layout, sums), ...createCopyGroups(layout, line, emptyRow));
      sums = [];
    }
  }
  groups.push(...createSumGroups(layout, sums));
  return { columnCount: getMaxColumnCount(layout), groups, emptyRow };
}
