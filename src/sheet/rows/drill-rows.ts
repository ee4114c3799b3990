import { range } from 'es-toolkit';

import type { LatinFaces } from '../glyph';
import type { Layout } from '../layout';
import { createGridMarks, createUnusedCellMarks } from '../marks/grid-marks';
import { listHanInks, type Ink } from '../marks/ink';
import { LABEL_COLOR, PALETTES } from '../marks/palette';
import { createPinyinMarks, createStripMarks, getStripHeightMm } from '../marks/strip-marks';
import type { Box } from '../page/page';
import type { PageElement } from '../page/page-element';
import { getMaxColumnCount } from '../page/page-frame';
import type { HanContent } from '../sheet-content';
import { listHanTokens, type HanToken } from './han-tokens';
import { createCellBox, type Row, type RowPosition, type SheetRows } from './row';

const CHARACTER_GAP_MM = 2;
const MAX_WORD_COUNT = 2;
const WORD_EM_PER_CELL = 0.29;
const STRIP_PADDING_PER_CELL = 0.12;
const MAX_WORDS_WIDTH_PER_STRIP = 1 / 3;

interface Drill {
  content: HanContent;
  layout: Layout;
  latinFaces: LatinFaces;
  columnCount: number;
  inks: readonly Ink[];
}

function listExampleWords({ words }: HanContent, character: string): string[] {
  return words
    .map((word) => word.text)
    .filter((word) => word !== character && word.includes(character))
    .slice(0, MAX_WORD_COUNT);
}

/** Divides `box` between the stroke steps on the left and the example words on the right. */
function composeAnnotations(
  { content, layout }: Drill,
  character: string,
  box: Box,
): PageElement[] {
  const text = listExampleWords(content, character).join('、');
  const maxEmMm = layout.cellSizeMm * WORD_EM_PER_CELL;
  const wordsWidthMm = Math.min(
    (text.length + 1) * maxEmMm,
    box.widthMm * MAX_WORDS_WIDTH_PER_STRIP,
  );
  const stepsWidthMm = box.widthMm - wordsWidthMm;
  const steps: PageElement = {
    kind: 'strokeSteps',
    box: { ...box, widthMm: stepsWidthMm },
    character,
    newestStrokeColor: PALETTES[layout.gridColor].newestStroke,
  };
  const words: PageElement = {
    kind: 'label',
    box: { ...box, xMm: box.xMm + stepsWidthMm, widthMm: wordsWidthMm },
    role: 'words',
    text,
    color: LABEL_COLOR,
    maxEmMm,
    align: 'right',
  };
  return layout.showStrokeOrder ? [steps, words] : [words];
}

function composeStrip(drill: Drill, token: HanToken | null, position: RowPosition): PageElement[] {
  const { layout, latinFaces, columnCount } = drill;
  const pinyinCellCount = layout.showPinyin ? 1 : 0;
  const frame = createStripMarks(layout, { ...position, cellCount: columnCount }, pinyinCellCount);
  if (!token) return frame;
  const syllable = layout.showPinyin ? token.reading : '';
  const paddingMm = layout.cellSizeMm * STRIP_PADDING_PER_CELL;
  return [
    ...frame,
    ...createPinyinMarks(layout, latinFaces.pinyin, syllable, position),
    ...composeAnnotations(drill, token.character, {
      xMm: position.xMm + pinyinCellCount * layout.cellSizeMm + paddingMm,
      yMm: position.yMm,
      widthMm: (columnCount - pinyinCellCount) * layout.cellSizeMm - 2 * paddingMm,
      heightMm: getStripHeightMm(layout),
    }),
  ];
}

/** Composes the row of cells that starts at repeat `startIndex`. */
function composeCells(
  { layout, columnCount, inks }: Drill,
  token: HanToken | null,
  startIndex: number,
  position: RowPosition,
): PageElement[] {
  const { cellSizeMm, fontFamily } = layout;
  const cellCount = token ? Math.min(columnCount, layout.repeats - startIndex) : columnCount;
  const grid = [
    ...createUnusedCellMarks(layout, {
      ...position,
      xMm: position.xMm + cellCount * cellSizeMm,
      cellCount: columnCount - cellCount,
    }),
    ...createGridMarks(layout, { ...position, cellCount }),
  ];
  if (!token) return grid;
  const rowInks = inks.slice(startIndex, startIndex + cellCount);
  const characters = rowInks.map((ink, cellIndex): PageElement => {
    const box = createCellBox(position.xMm + cellIndex * cellSizeMm, position.yMm, cellSizeMm);
    return { kind: 'character', box, character: token.character, fontFamily, ink, fit: 'em' };
  });
  return [...grid, ...characters];
}

/** Returns the strip and the first cells of `token`, or an empty row if it is null. */
function createFirstRow(drill: Drill, token: HanToken | null): Row {
  const { layout } = drill;
  const hasStrip = layout.showPinyin || layout.showStrokeOrder;
  const stripHeightMm = hasStrip ? getStripHeightMm(layout) : 0;
  return {
    heightMm: stripHeightMm + layout.cellSizeMm,
    gapMm: CHARACTER_GAP_MM,
    text: token?.character ?? '',
    compose: (position) => [
      ...(hasStrip ? composeStrip(drill, token, position) : []),
      ...composeCells(drill, token, 0, {
        ...position,
        yMm: position.yMm + stripHeightMm,
        hasTopEdge: !hasStrip,
      }),
    ],
  };
}

function createContinuationRow(drill: Drill, token: HanToken, startIndex: number): Row {
  return {
    heightMm: drill.layout.cellSizeMm,
    gapMm: 0,
    text: '',
    compose: (position) => composeCells(drill, token, startIndex, position),
  };
}

/** One character a row, with its repeats. */
export function createDrillRows(
  content: HanContent,
  layout: Layout,
  latinFaces: LatinFaces,
): SheetRows {
  const columnCount = getMaxColumnCount(layout);
  const drill = { content, layout, latinFaces, columnCount, inks: listHanInks(layout) };
  const continuationIndexes = range(columnCount, layout.repeats, columnCount);
  const groups = listHanTokens(content)
    .filter((token) => token.kind === 'character')
    .map((token) => [
      createFirstRow(drill, token),
      ...continuationIndexes.map((startIndex) => createContinuationRow(drill, token, startIndex)),
    ]);
  return { columnCount, groups, emptyRow: createFirstRow(drill, null) };
}
