import { memoize } from 'es-toolkit';

import { PathCommand, type Outline } from '../glyph';
import type { Shape } from '../page/page';

/** The coordinates x0, y0, x1, y1, … of connected line segments. */
export type FlatPolyline = readonly number[];

interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The number of points that follow each command, indexed by `PathCommand`. */
export const COMMAND_POINT_COUNTS: readonly number[] = [1, 1, 2, 3, 0];

function listPolylineCommands(polyline: FlatPolyline): number[] {
  return polyline.flatMap((coordinate, index) => {
    if (index % 2 === 1) return [Math.round(coordinate)];
    return [index === 0 ? PathCommand.move : PathCommand.line, Math.round(coordinate)];
  });
}

/** Equal `polylines` give the identical outline, which the renderers then convert only once. */
export const createLineOutline = memoize(
  (polylines: readonly FlatPolyline[]): Outline => polylines.flatMap(listPolylineCommands),
  { getCacheKey: (polylines) => polylines.join(';') },
);

export function createShape(outline: Outline, offsetX = 0, offsetY = 0): Shape {
  return { outline, offsetX: Math.round(offsetX), offsetY: Math.round(offsetY) };
}

/** Returns the end points and control points of `outline`. */
export function listOutlinePoints(outline: Outline): [x: number, y: number][] {
  const points: [number, number][] = [];
  let index = 0;
  while (index < outline.length) {
    const pointCount = COMMAND_POINT_COUNTS[outline[index++] ?? PathCommand.close] ?? 0;
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
      points.push([outline[index++] ?? 0, outline[index++] ?? 0]);
    }
  }
  return points;
}

/** Returns the bounds of the end points and control points of `outlines`. */
export function getOutlineBounds(outlines: readonly Outline[]): Bounds {
  const points = outlines.flatMap(listOutlinePoints);
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
}
