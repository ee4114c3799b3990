import { CELL_UNITS } from '../geometry/grid-outlines';
import { createLineOutline, createShape } from '../geometry/outline';
import type { LatinFace } from '../glyph';
import type { Layout } from '../layout';
import { BORDER_PEN, getCellTransform, getGuidePen, type CellRun } from './grid-marks';
import { shapeLatinText } from './latin-text';
import { ANNOTATION_COLOR, PALETTES } from './palette';
import type { Mark } from '../page/page';

const STRIP_HEIGHT_PER_CELL = 0.5;
const STRIP_UNITS = CELL_UNITS * STRIP_HEIGHT_PER_CELL;
const MAX_PINYIN_WIDTH_PER_CELL = 0.92;

/** Returns the height of the strip that holds pinyin and stroke steps above a row of cells. */
export function getStripHeightMm({ cellSizeMm }: Layout): number {
  return cellSizeMm * STRIP_HEIGHT_PER_CELL;
}

/** Returns the frame of a strip, whose first `ruledCellCount` cells have four-line ruling. */
export function createStripMarks(layout: Layout, run: CellRun, ruledCellCount: number): Mark[] {
  if (layout.gridType === 'blank') return [];
  const palette = PALETTES[layout.gridColor];
  const width = run.cellCount * CELL_UNITS;
  const ruledWidth = ruledCellCount * CELL_UNITS;
  const frameLines = [
    ...(run.hasTopEdge ? [[0, 0, width, 0]] : []),
    [0, STRIP_UNITS, width, STRIP_UNITS],
    ...[...new Set([0, ruledWidth, width])].map((x) => [x, 0, x, STRIP_UNITS]),
  ];
  const frame: Mark = {
    ...getCellTransform(layout, run),
    role: 'border',
    text: '',
    shapes: [createShape(createLineOutline(frameLines))],
    color: palette.border,
    pen: BORDER_PEN,
  };
  if (ruledCellCount === 0) return [frame];
  const innerLines = [STRIP_UNITS / 3, (2 * STRIP_UNITS) / 3].map((y) => [0, y, ruledWidth, y]);
  const ruling: Mark = {
    ...frame,
    role: 'ruling',
    shapes: [createShape(createLineOutline(innerLines))],
    color: palette.guide,
    pen: getGuidePen(layout),
  };
  return [ruling, frame];
}

/**
 * Returns `syllable` centred in the one-cell strip at (`xMm`, `yMm`). A syllable wider than the
 * cell is compressed horizontally only, so that it stays on the ruling.
 */
export function createPinyinMarks(
  layout: Layout,
  face: LatinFace,
  syllable: string,
  { xMm, yMm }: Pick<CellRun, 'xMm' | 'yMm'>,
): Mark[] {
  const { shapes, width } = shapeLatinText(face, syllable);
  if (shapes.length === 0) return [];
  const spaceHeightMm = getStripHeightMm(layout) / 3;
  const scaleY = spaceHeightMm / face.xHeight;
  const scaleX = Math.min(scaleY, (layout.cellSizeMm * MAX_PINYIN_WIDTH_PER_CELL) / width);
  return [
    {
      role: 'pinyin',
      text: syllable,
      shapes,
      xMm: xMm + (layout.cellSizeMm - width * scaleX) / 2,
      yMm: yMm + 2 * spaceHeightMm,
      scaleX,
      scaleY,
      color: ANNOTATION_COLOR,
    },
  ];
}
