import { listOutlinePoints } from '@/sheet/geometry/outline';
import type { Outline } from '@/sheet/glyph';
import {
  getDistance,
  getLength,
  getMeanDistance,
  getPoint,
  resamplePolyline,
  type Point,
  type Polyline,
} from '@/strokes/polyline';

/** Covers the parts of an outline that lie between its points. In em-box units. */
const RADIUS_MARGIN = 12;
/** The part of a median, from its start, that gives the direction of entry. */
const ENTRY_FRACTION = 0.15;

/** A round-capped line that fills a stroke when it is clipped to the stroke's outline. */
interface Brush {
  points: Polyline;
  length: number;
  width: number;
}

/** Returns the point at `distance` before the start of `median`. */
function getEntryPoint(median: Polyline, distance: number): Point {
  const entry = resamplePolyline(median, 2, 0, ENTRY_FRACTION);
  const [start, next] = [getPoint(entry, 0), getPoint(entry, 1)];
  const scale = distance / getDistance(start, next);
  return [start[0] + (start[0] - next[0]) * scale, start[1] + (start[1] - next[1]) * scale];
}

/**
 * Returns the narrowest brush that fills `stroke`, since a wider one paints a hook too early.
 * It starts outside the stroke, so that its cap enters gradually.
 */
export function createBrush(stroke: Outline, median: Polyline): Brush {
  const distances = listOutlinePoints(stroke).map((point) => getMeanDistance([point], median));
  const width = 2 * (Math.max(...distances) + RADIUS_MARGIN);
  const points = [getEntryPoint(median, width), ...median];
  return { points, length: getLength(points), width };
}
