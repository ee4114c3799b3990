import { clamp, range } from 'es-toolkit';

import type { LatinFaces } from '../glyph';
import type { Layout } from '../layout';
import { createGridMarks } from '../marks/grid-marks';
import { listHanInks, MODEL_INK, type Ink } from '../marks/ink';
import { createPinyinMarks, createStripMarks, getStripHeightMm } from '../marks/strip-marks';
import type { Box } from '../page/page';
import type { CharacterElement, PageElement } from '../page/page-element';
import { getMaxColumnCount } from '../page/page-frame';
import type { HanContent } from '../sheet-content';
import { listPassageLines, type PassageLine } from './passage-lines';
import { createCellBox, type Row, type RowPosition, type SheetRows } from './row';

const SHARED_MARK_WIDTH_PER_CELL = 0.2;
const SHARED_MARK_HEIGHT_PER_CELL = 0.44;
const SHARED_MARK_INSET_PER_CELL = 0.03;
const MIN_THUMBNAIL_COLUMN_COUNT = 4;
const MAX_THUMBNAIL_COLUMN_COUNT = 5;

interface Passage {
  layout: Layout;
  latinFaces: LatinFaces;
  columnCount: number;
  isVerse: boolean;
}

/** Drops one column where that lets most lines of a poem sit exactly in the centre. */
function getVerseColumnCount(lines: readonly PassageLine[], maxColumnCount: number): number {
  const freeCellCounts = lines.map(({ cells }) => maxColumnCount - cells.length);
  const offCenterCount = freeCellCounts.filter((freeCellCount) => freeCellCount % 2 === 1).length;
  const canDropColumn = !freeCellCounts.includes(0);
  return canDropColumn && offCenterCount > lines.length / 2 ? maxColumnCount - 1 : maxColumnCount;
}

function getStartColumn({ columnCount, isVerse }: Passage, line: PassageLine): number {
  return isVerse ? Math.floor((columnCount - line.cells.length) / 2) : 0;
}

function getCellXMm(
  passage: Passage,
  line: PassageLine,
  cellIndex: number,
  rowXMm: number,
): number {
  return rowXMm + (getStartColumn(passage, line) + cellIndex) * passage.layout.cellSizeMm;
}

/** Shared marks stack upwards along the right edge of `cell`. */
function getSharedMarkBox(cell: Box, markIndex: number): Box {
  const insetMm = cell.widthMm * SHARED_MARK_INSET_PER_CELL;
  const widthMm = cell.widthMm * SHARED_MARK_WIDTH_PER_CELL;
  const heightMm = cell.heightMm * SHARED_MARK_HEIGHT_PER_CELL;
  return {
    xMm: cell.xMm + cell.widthMm - widthMm - insetMm,
    yMm: cell.yMm + cell.heightMm - (markIndex + 1) * heightMm - insetMm,
    widthMm,
    heightMm,
  };
}

function composeCharacters(
  passage: Passage,
  line: PassageLine,
  ink: Ink,
  { xMm, yMm }: RowPosition,
): CharacterElement[] {
  const { cellSizeMm, fontFamily } = passage.layout;
  const style = { kind: 'character', fontFamily, ink } as const;
  return line.cells.flatMap(({ character }, cellIndex): CharacterElement[] => {
    const box = createCellBox(getCellXMm(passage, line, cellIndex, xMm), yMm, cellSizeMm);
    const isShared = cellIndex === line.cells.length - 1 && line.sharedMarks.length > 0;
    if (!isShared) return [{ ...style, character, box, fit: 'em' }];
    const widthMm = cellSizeMm * (1 - SHARED_MARK_WIDTH_PER_CELL + SHARED_MARK_INSET_PER_CELL);
    return [
      { ...style, character, box: { ...box, widthMm }, fit: 'em' },
      ...line.sharedMarks.map((mark, markIndex): CharacterElement => {
        const markBox = getSharedMarkBox(box, markIndex);
        return { ...style, character: mark.character, box: markBox, fit: 'bounds' };
      }),
    ];
  });
}

/** Returns a row of cells that holds `line` in `ink`, or nothing if `copy` is omitted. */
function createCellRow(passage: Passage, copy?: { line: PassageLine; ink: Ink }): Row {
  return {
    heightMm: passage.layout.cellSizeMm,
    gapMm: 0,
    text: '',
    compose: (position) => [
      ...createGridMarks(passage.layout, { ...position, cellCount: passage.columnCount }),
      ...(copy ? composeCharacters(passage, copy.line, copy.ink, position) : []),
    ],
  };
}

function composeStrip(passage: Passage, line: PassageLine, position: RowPosition): PageElement[] {
  const { layout, latinFaces, columnCount } = passage;
  return [
    ...createStripMarks(layout, { ...position, cellCount: columnCount }, columnCount),
    ...line.cells.flatMap(({ reading }, cellIndex) =>
      createPinyinMarks(layout, latinFaces.pinyin, reading, {
        xMm: getCellXMm(passage, line, cellIndex, position.xMm),
        yMm: position.yMm,
      }),
    ),
  ];
}

function createModelRow(passage: Passage, line: PassageLine): Row {
  const text = [...line.cells, ...line.sharedMarks].map((token) => token.character).join('');
  const cellRow = { ...createCellRow(passage, { line, ink: MODEL_INK }), text };
  if (!passage.layout.showPinyin) return cellRow;
  const stripHeightMm = getStripHeightMm(passage.layout);
  return {
    ...cellRow,
    heightMm: stripHeightMm + cellRow.heightMm,
    compose: (position) => [
      ...composeStrip(passage, line, position),
      ...cellRow.compose({ ...position, yMm: position.yMm + stripHeightMm, hasTopEdge: false }),
    ],
  };
}

/** Text across the row: each line as a model row, then its traced and empty rows. */
export function createPassageRows(
  content: HanContent,
  layout: Layout,
  latinFaces: LatinFaces,
): SheetRows {
  const { isVerse, attribution } = content;
  const maxColumnCount = getMaxColumnCount(layout);
  const lines = listPassageLines(content, layout.showPunctuation, maxColumnCount);
  const columnCount = isVerse ? getVerseColumnCount(lines, maxColumnCount) : maxColumnCount;
  const passage = { layout, latinFaces, columnCount, isVerse };
  const traceInks = listHanInks(layout).slice(1);
  const emptyRow = createCellRow(passage);
  const emptyRows = range(layout.repeats - 1 - traceInks.length).map(() => emptyRow);
  const groups = lines.map((line) => [
    createModelRow(passage, line),
    ...traceInks.map((ink) => createCellRow(passage, { line, ink })),
    ...emptyRows,
  ]);
  const [firstLine] = lines;
  const thumbnailColumns = firstLine && {
    startIndex: getStartColumn(passage, firstLine),
    count: clamp(firstLine.cells.length, MIN_THUMBNAIL_COLUMN_COUNT, MAX_THUMBNAIL_COLUMN_COUNT),
  };
  return { columnCount, groups, emptyRow, subtitle: attribution, thumbnailColumns };
}
