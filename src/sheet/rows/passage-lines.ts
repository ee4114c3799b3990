import { chunk } from 'es-toolkit';

import type { HanContent } from '../sheet-content';
import { moveErhuaReadings, listHanTokens, splitTokens, type HanToken } from './han-tokens';

const OPENING_MARKS = '“‘（《〈「『【〔［｛';
const MAX_SHARED_MARK_COUNT = 2;

/** The cells of one row of a passage. */
export interface PassageLine {
  cells: HanToken[];
  /** Closing marks that share the last cell, because a row must not start with one. */
  sharedMarks: HanToken[];
}

function isOpeningMark(token: HanToken | undefined): boolean {
  return token?.kind === 'punctuation' && OPENING_MARKS.includes(token.character);
}

function isClosingMark(token: HanToken | undefined): boolean {
  return token?.kind === 'punctuation' && !isOpeningMark(token);
}

function wrapProse(cells: readonly HanToken[], columnCount: number): PassageLine[] {
  const lines: PassageLine[] = [];
  let startIndex = 0;
  while (startIndex < cells.length) {
    let endIndex = startIndex + columnCount;
    if (endIndex < cells.length && isOpeningMark(cells[endIndex - 1])) endIndex--;
    const isFull = endIndex - startIndex === columnCount;
    let nextIndex = endIndex;
    while (
      isFull &&
      nextIndex - endIndex < MAX_SHARED_MARK_COUNT &&
      isClosingMark(cells[nextIndex])
    ) {
      nextIndex++;
    }
    lines.push({
      cells: cells.slice(startIndex, endIndex),
      sharedMarks: cells.slice(endIndex, nextIndex),
    });
    startIndex = nextIndex;
  }
  return lines;
}

/** Splits `line` after each space or run of closing marks. */
function splitClauses(line: readonly HanToken[]): HanToken[][] {
  const clauses: HanToken[][] = [];
  line.forEach((token, index) => {
    const previousToken = line[index - 1];
    const isAfterBreak = previousToken?.kind === 'space' || isClosingMark(previousToken);
    if (index === 0 || (isAfterBreak && !isClosingMark(token))) clauses.push([]);
    clauses[clauses.length - 1]?.push(token);
  });
  return clauses;
}

/** Keeps a line that fits on one row. Otherwise each clause gets a row, or several even ones. */
function wrapVerse(clauses: readonly HanToken[][], columnCount: number): PassageLine[] {
  const wholeLine = wrapProse(clauses.flat(), columnCount);
  if (wholeLine.length <= 1) return wholeLine;
  return clauses.flatMap((clause) => {
    const lines = wrapProse(clause, columnCount);
    if (lines.length <= 1) return lines;
    const evenLength = Math.ceil(clause.length / Math.ceil(clause.length / columnCount));
    return chunk(clause, evenLength).map((cells) => ({ cells, sharedMarks: [] }));
  });
}

/** Breaks the text of `content` into rows of at most `columnCount` cells. */
export function listPassageLines(
  content: HanContent,
  showPunctuation: boolean,
  columnCount: number,
): PassageLine[] {
  const listCells = (tokens: readonly HanToken[]): HanToken[] =>
    tokens.filter(
      ({ kind }) => kind === 'character' || (showPunctuation && kind === 'punctuation'),
    );
  const sourceLines = splitTokens(
    moveErhuaReadings(listHanTokens(content)),
    (token) => token.kind === 'lineBreak',
  );
  return sourceLines.flatMap((line) =>
    content.isVerse
      ? wrapVerse(splitClauses(line).map(listCells), columnCount)
      : wrapProse(listCells(line), columnCount),
  );
}
