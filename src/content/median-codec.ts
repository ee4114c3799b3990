import { PathCommand } from '@/sheet/glyph';

import { decodeOutlines, encodeOutlines } from './outline-codec';

/** The centre line of a stroke in writing direction, as `[x, y]` points in the em box. */
export type Median = [number, number][];

/** Values per point of a polyline outline: the command, x and y. */
const POLYLINE_STRIDE = 3;

/** Stores each median as an outline of `line` commands. */
export function encodeMedians(medians: readonly Median[]): Uint8Array {
  return encodeOutlines(
    medians.map((median) => median.flatMap(([x, y]) => [PathCommand.line, x, y])),
  );
}

export function decodeMedians(bytes: Uint8Array): Median[] {
  return decodeOutlines(bytes).map((polyline) => {
    const median: Median = [];
    for (let index = 0; index < polyline.length; index += POLYLINE_STRIDE) {
      const [, x, y] = polyline.slice(index, index + POLYLINE_STRIDE);
      if (x === undefined || y === undefined) throw new Error(`No median point at index ${index}`);
      median.push([x, y]);
    }
    return median;
  });
}
