import { chunk, range, sumBy } from 'es-toolkit';

import type { LatinFaces } from '../glyph';
import type { Layout } from '../layout';
import { createGridMarks } from '../marks/grid-marks';
import { MODEL_INK } from '../marks/ink';
import { createPinyinMarks, createStripMarks, getStripHeightMm } from '../marks/strip-marks';
import type { PageElement } from '../page/page-element';
import { getMaxColumnCount } from '../page/page-frame';
import type { HanContent } from '../sheet-content';
import { moveErhuaReadings, listHanTokens, splitTokens, type HanToken } from './han-tokens';
import { createCellBox, type Row, type RowPosition, type SheetRows } from './row';
import { WIDTH_TOLERANCE, wrapWords } from './wrap-words';

export const DICTATION_INSTRUCTION = '看拼音，写词语';
const ROW_GAP_MM = 4;
const MIN_WORD_GAP_CELLS = 0.3;
const MAX_WORD_GAP_CELLS = 1.5;
const COMMON_WORD_LENGTH = 2;

interface Prompt {
  syllable: string;
  /** A character with no known reading cannot be asked for, so it is printed in its cell. */
  givenCharacter?: string;
}

interface Dictation {
  layout: Layout;
  latinFaces: LatinFaces;
  columnCount: number;
  wordGapCells: number;
}

const EMPTY_WORD: Prompt[] = range(COMMON_WORD_LENGTH).map(() => ({ syllable: '' }));

/** Returns the lesson's word table or, where there is none, the words of the text. */
export function listDictationWords(content: HanContent): HanToken[][] {
  const sources = content.words.length > 0 ? content.words : [content];
  return sources.flatMap((source) =>
    splitTokens(listHanTokens(source), ({ kind }) => kind !== 'character'),
  );
}

function listPrompts(word: readonly HanToken[]): Prompt[] {
  return moveErhuaReadings(word).map(({ character, reading }, index) => ({
    syllable: reading,
    givenCharacter: word[index]?.reading === '' ? character : undefined,
  }));
}

function composeWord(
  { layout, latinFaces }: Dictation,
  word: readonly Prompt[],
  { xMm, yMm }: RowPosition,
): PageElement[] {
  const run = { xMm, yMm, cellCount: word.length, hasTopEdge: true };
  const cellYMm = yMm + getStripHeightMm(layout);
  const prompts = word.flatMap(({ syllable, givenCharacter }, index): PageElement[] => {
    const cellXMm = xMm + index * layout.cellSizeMm;
    if (!givenCharacter) {
      return createPinyinMarks(layout, latinFaces.pinyin, syllable, { xMm: cellXMm, yMm });
    }
    const box = createCellBox(cellXMm, cellYMm, layout.cellSizeMm);
    const ink = MODEL_INK;
    return [
      { kind: 'character', box, character: givenCharacter, fontFamily: 'kai', ink, fit: 'em' },
    ];
  });
  return [
    ...createStripMarks(layout, run, word.length),
    ...createGridMarks(layout, { ...run, yMm: cellYMm, hasTopEdge: false }),
    ...prompts,
  ];
}

/** Returns the gap with which `words` span the row, unless it exceeds `MAX_WORD_GAP_CELLS`. */
function getJustifiedGapCells(dictation: Dictation, words: readonly Prompt[][]): number {
  const gapCells = (dictation.columnCount - words.flat().length) / (words.length - 1);
  return gapCells <= MAX_WORD_GAP_CELLS ? gapCells : dictation.wordGapCells;
}

/** Returns `words` followed by as many empty words as the row has room for. */
function padWords({ columnCount, wordGapCells }: Dictation, words: Prompt[][]): Prompt[][] {
  const freeCells = columnCount - sumBy(words, (word) => word.length + wordGapCells);
  const emptyWordCount = Math.floor(
    (freeCells + wordGapCells + WIDTH_TOLERANCE) / (COMMON_WORD_LENGTH + wordGapCells),
  );
  return [...words, ...range(emptyWordCount).map(() => EMPTY_WORD)];
}

function createRow(dictation: Dictation, words: readonly Prompt[][]): Row {
  const { layout } = dictation;
  const wordGapCells = getJustifiedGapCells(dictation, words);
  return {
    heightMm: getStripHeightMm(layout) + layout.cellSizeMm,
    gapMm: ROW_GAP_MM,
    text: words
      .flat()
      .flatMap(({ syllable }) => syllable || [])
      .join(' '),
    compose: (position) =>
      words.flatMap((word, wordIndex) => {
        const column = words.slice(0, wordIndex).flat().length + wordIndex * wordGapCells;
        const xMm = position.xMm + column * layout.cellSizeMm;
        return composeWord(dictation, word, { ...position, xMm });
      }),
  };
}

/** Pinyin above empty cells. The gap is such that a row of two-character words is exactly full. */
export function createDictationRows(
  content: HanContent,
  layout: Layout,
  latinFaces: LatinFaces,
): SheetRows {
  const columnCount = getMaxColumnCount(layout);
  const wordsPerRow = Math.floor(
    (columnCount + MIN_WORD_GAP_CELLS) / (COMMON_WORD_LENGTH + MIN_WORD_GAP_CELLS),
  );
  const wordGapCells = (columnCount - wordsPerRow * COMMON_WORD_LENGTH) / (wordsPerRow - 1);
  const dictation = { layout, latinFaces, columnCount, wordGapCells };
  const words = listDictationWords(content).flatMap((word) =>
    chunk(listPrompts(word), columnCount),
  );
  const lines = wrapWords(
    words.map((word) => [word]),
    columnCount + wordGapCells,
    (word) => word.length + wordGapCells,
  );
  return {
    columnCount,
    groups: lines.map((line, index) => [
      createRow(dictation, index === lines.length - 1 ? padWords(dictation, line) : line),
    ]),
    emptyRow: createRow(dictation, padWords(dictation, [])),
    subtitle: DICTATION_INSTRUCTION,
    thumbnailColumns: { startIndex: 0, count: 2 * COMMON_WORD_LENGTH + wordGapCells },
  };
}
