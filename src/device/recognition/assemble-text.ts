import { sortBy } from 'es-toolkit';

import { deskewLines, type FramedLine, type RecognizedLine } from './deskew-lines';
import { removePinyin } from './remove-pinyin';

/** The share of the shorter line's height that two lines of one row have in common. */
const MIN_ROW_OVERLAP_RATIO = 0.5;

function isSameRow(first: FramedLine, second: FramedLine): boolean {
  const overlap = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return overlap >= MIN_ROW_OVERLAP_RATIO * Math.min(first.height, second.height);
}

function groupIntoRows(lines: readonly FramedLine[]): FramedLine[][] {
  const rows: FramedLine[][] = [];
  for (const line of sortBy(lines, [({ top, bottom }) => top + bottom])) {
    const row = rows.at(-1);
    if (row?.every((rowLine) => isSameRow(rowLine, line))) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

function joinRow(row: readonly FramedLine[]): string {
  return sortBy(row, ['left'])
    .map((line) => line.text.trim())
    .join(' ');
}

/**
 * Returns the text of `lines` in rows from top to bottom, each from left to right, without the
 * pinyin that annotates Han characters. A line without `cornerPoints` is appended unchanged.
 */
export function assembleText(lines: readonly RecognizedLine[]): string {
  const positionedLines = lines.flatMap(({ text, cornerPoints }) =>
    cornerPoints ? [{ text, cornerPoints }] : [],
  );
  const rowTexts = groupIntoRows(removePinyin(deskewLines(positionedLines))).map(joinRow);
  const unpositionedTexts = lines.filter((line) => !line.cornerPoints).map((line) => line.text);
  return [...rowTexts, ...unpositionedTexts].join('\n').trim();
}
