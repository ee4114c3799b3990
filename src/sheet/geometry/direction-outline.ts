import { range } from 'es-toolkit';

import type { Outline } from '../glyph';
import { createLineOutline, type FlatPolyline } from './outline';

const DOT_RADIUS = 50;
const DOT_SEGMENT_COUNT = 24;
const ARROW_DISTANCE = 360;
const ARROW_LENGTH = 155;
const ARROW_HALF_WIDTH = 70;

/** Returns the point at `distance` along `stroke`, or its end if the stroke is shorter. */
function getPointAt(stroke: FlatPolyline, distance: number): [number, number] {
  const [x = 0, y = 0, nextX, nextY] = stroke;
  if (nextX === undefined || nextY === undefined) return [x, y];
  const length = Math.hypot(nextX - x, nextY - y);
  if (distance > length) return getPointAt(stroke.slice(2), distance - length);
  return [x + ((nextX - x) * distance) / length, y + ((nextY - y) * distance) / length];
}

function createStartDot(stroke: FlatPolyline): FlatPolyline {
  const [x, y] = getPointAt(stroke, 0);
  return range(DOT_SEGMENT_COUNT).flatMap((index) => {
    const angle = (2 * Math.PI * index) / DOT_SEGMENT_COUNT;
    return [x + DOT_RADIUS * Math.cos(angle), y + DOT_RADIUS * Math.sin(angle)];
  });
}

function createArrowhead(stroke: FlatPolyline): FlatPolyline {
  const [tipX, tipY] = getPointAt(stroke, ARROW_DISTANCE);
  const [baseX, baseY] = getPointAt(stroke, ARROW_DISTANCE - ARROW_LENGTH);
  const normalX = ((baseY - tipY) * ARROW_HALF_WIDTH) / ARROW_LENGTH;
  const normalY = ((tipX - baseX) * ARROW_HALF_WIDTH) / ARROW_LENGTH;
  return [tipX, tipY, baseX + normalX, baseY + normalY, baseX - normalX, baseY - normalY];
}

/** Returns an outline to fill: a dot at the start of each of `strokes`, then an arrowhead. */
export function getDirectionOutline(strokes: readonly FlatPolyline[]): Outline {
  return createLineOutline(
    strokes.flatMap((stroke) => [createStartDot(stroke), createArrowhead(stroke)]),
  );
}
