import { sumBy } from 'es-toolkit';

import { CELL_UNITS } from '../geometry/grid-outlines';
import { createLineOutline, createShape } from '../geometry/outline';
import type { LatinFace, LatinFaces } from '../glyph';
import type { Layout } from '../layout';
import { BORDER_PEN, getCellTransform } from '../marks/grid-marks';
import { applyInk, type Ink } from '../marks/ink';
import { getAdvanceWidth, shapeLatinText } from '../marks/latin-text';
import { PALETTES } from '../marks/palette';
import type { Mark, MarkRole } from '../page/page';
import { getMaxColumnCount } from '../page/page-frame';
import type { EnglishContent, PinyinContent } from '../sheet-content';
import { createCopyRows, listRowInks, MIN_COPIES_PER_ROW } from './copy-rows';
import type { Row, RowPosition, SheetRows } from './row';
import { wrapWords } from './wrap-words';

const RULING_HEIGHTS_PER_CELL = { pinyin: 1.2, english: 1 };
const ROW_GAP_PER_CELL = 0.46;
/** In x-heights. */
const ROW_PADDING = 0.5;
const MIN_COPY_GAP = 1.2;
const THUMBNAIL_COLUMN_COUNT = 4.5;
const WORD_PATTERN = /\S+ */g;

interface Ruling {
  layout: Layout;
  face: LatinFace;
  columnCount: number;
  /** The height of each of the three spaces, which is also the x-height. */
  spaceHeightMm: number;
}

function createRulingMarks(ruling: Ruling, position: RowPosition): Mark[] {
  const { layout, columnCount, spaceHeightMm } = ruling;
  const createLines = (role: MarkRole, lineIndexes: number[], color: string): Mark => {
    const lines = lineIndexes
      .map((lineIndex) => (lineIndex * spaceHeightMm * CELL_UNITS) / layout.cellSizeMm)
      .map((y) => [0, y, columnCount * CELL_UNITS, y]);
    const shapes = [createShape(createLineOutline(lines))];
    return {
      ...getCellTransform(layout, position),
      role,
      text: '',
      shapes,
      color,
      pen: BORDER_PEN,
    };
  };
  const { border, guide, baseline } = PALETTES[layout.gridColor];
  return [
    createLines('border', [0, 3], border),
    createLines('ruling', [1], guide),
    createLines('baseline', [2], baseline),
  ];
}

/** Returns a ruled row with one copy of `text` per ink, `pitch` font units apart. */
function createRow(ruling: Ruling, text: string, inks: readonly Ink[], pitch = 0): Row {
  const { layout, face, spaceHeightMm } = ruling;
  const scale = spaceHeightMm / face.xHeight;
  return {
    heightMm: 3 * spaceHeightMm,
    gapMm: layout.cellSizeMm * ROW_GAP_PER_CELL,
    text: inks[0]?.role === 'model' ? text : '',
    compose: (position) => {
      const { shapes } = shapeLatinText(face, text);
      const yMm = position.yMm + 2 * spaceHeightMm;
      const copies = inks.flatMap((ink, copyIndex) => {
        const xMm = position.xMm + ROW_PADDING * spaceHeightMm + copyIndex * pitch * scale;
        return applyInk({ text, shapes, xMm, yMm, scaleX: scale, scaleY: scale }, ink);
      });
      return [...createRulingMarks(ruling, position), ...copies];
    },
  };
}

/** Repeats a syllable or word along one row. Longer text wraps, and is copied row by row. */
function createItemGroups(ruling: Ruling, text: string, emptyRow: Row): Row[][] {
  const { layout, face, columnCount, spaceHeightMm } = ruling;
  const getWidth = (character: string): number => getAdvanceWidth(face, character);
  const rowWidth =
    ((columnCount * layout.cellSizeMm) / spaceHeightMm - 2 * ROW_PADDING) * face.xHeight;
  const textWidth = sumBy([...text], getWidth);
  const minGap = MIN_COPY_GAP * face.xHeight;
  const copyCount = Math.floor((rowWidth + minGap) / (textWidth + minGap));

  if (copyCount >= MIN_COPIES_PER_ROW && !text.includes(' ')) {
    const pitch = (rowWidth + minGap) / copyCount;
    return [[createRow(ruling, text, listRowInks(layout, copyCount), pitch)]];
  }
  const words = (text.match(WORD_PATTERN) ?? []).map((word) => [...word]);
  // The last two words wrap as one, so that the last row does not hold a single word.
  const ending = words.slice(-2).flat();
  const isEndingJoined = words.length > 2 && sumBy(ending, getWidth) <= rowWidth;
  return wrapWords(isEndingJoined ? [...words.slice(0, -2), ending] : words, rowWidth, getWidth)
    .map((characters) => characters.join('').trim())
    .filter((line) => line !== '')
    .map((line) => createCopyRows(layout, (ink) => createRow(ruling, line, [ink]), emptyRow));
}

/** Pinyin or English on four-line ruling. */
export function createRuledRows(
  content: PinyinContent | EnglishContent,
  layout: Layout,
  latinFaces: LatinFaces,
): SheetRows {
  const columnCount = getMaxColumnCount(layout);
  const spaceHeightMm = (layout.cellSizeMm * RULING_HEIGHTS_PER_CELL[content.kind]) / 3;
  const ruling = { layout, face: latinFaces[content.kind], columnCount, spaceHeightMm };
  const emptyRow = createRow(ruling, '', []);
  const items = content.kind === 'pinyin' ? content.syllables : content.lines;
  return {
    columnCount,
    groups: items.flatMap((text) => createItemGroups(ruling, text, emptyRow)),
    emptyRow,
    thumbnailColumns: { startIndex: 0, count: THUMBNAIL_COLUMN_COUNT },
  };
}
