import { EM_UNITS } from '@/sheet/glyph';
import type { Point, Polyline } from '@/strokes/polyline';

/** Space between the em box and each edge of the board, in em-box units. */
export const BOARD_MARGIN = 64;
export const BOARD_UNITS = EM_UNITS + 2 * BOARD_MARGIN;

/** Converts a position on a board that is `boardSize` points wide to em-box units. */
export function toEmPoint(x: number, y: number, boardSize: number): Point {
  'worklet';
  const scale = BOARD_UNITS / boardSize;
  return [x * scale - BOARD_MARGIN, y * scale - BOARD_MARGIN];
}

/** The closing segment of zero length makes a single point visible as a dot. */
export function formatPolylinePath(polyline: Polyline): string {
  'worklet';
  return `M${polyline.map(([x, y]) => `${Math.round(x)} ${Math.round(y)}`).join('L')}l0 0`;
}
