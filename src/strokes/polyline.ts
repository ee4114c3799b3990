import { meanBy, sumBy } from 'es-toolkit';

/** `[x, y]` in the 1024-unit em box, with y pointing down. */
export type Point = readonly [x: number, y: number];
export type Polyline = readonly Point[];

interface Segment {
  start: Point;
  end: Point;
  length: number;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return [minuend[0] - subtrahend[0], minuend[1] - subtrahend[1]];
}

export function getPoint(polyline: Polyline, index: number): Point {
  const point = polyline[index];
  if (point === undefined) {
    throw new RangeError(`index ${index} is outside a polyline of ${polyline.length} points`);
  }
  return point;
}

/** Returns the vector from the first point of `polyline` to its last. */
export function getChord(polyline: Polyline): Point {
  return subtractPoints(getPoint(polyline, polyline.length - 1), getPoint(polyline, 0));
}

export function getCentroid(polyline: Polyline): Point {
  return [meanBy(polyline, (point) => point[0]), meanBy(polyline, (point) => point[1])];
}

function getSegments(polyline: Polyline): Segment[] {
  return polyline.slice(1).map((end, startIndex) => {
    const start = getPoint(polyline, startIndex);
    return { start, end, length: getDistance(start, end) };
  });
}

export function getLength(polyline: Polyline): number {
  return sumBy(getSegments(polyline), (segment) => segment.length);
}

/** Returns the point at `distance` along `segment`, clamped to its ends. */
function getPointOnSegment({ start, end, length }: Segment, distance: number): Point {
  const fraction = length === 0 ? 0 : Math.min(Math.max(distance / length, 0), 1);
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function getDistanceToSegment(point: Point, segment: Segment): number {
  const { start, end, length } = segment;
  const dotProduct =
    (point[0] - start[0]) * (end[0] - start[0]) + (point[1] - start[1]) * (end[1] - start[1]);
  return getDistance(point, getPointOnSegment(segment, dotProduct / length));
}

/** Returns the mean distance from each of `points` to the nearest position on `polyline`. */
export function getMeanDistance(points: Polyline, polyline: Polyline): number {
  const segments = getSegments(polyline);
  return meanBy(points, (point) =>
    Math.min(...segments.map((segment) => getDistanceToSegment(point, segment))),
  );
}

/**
 * Returns `pointCount` evenly spaced points between two fractions of the length of `polyline`,
 * which must have at least 2 points.
 */
export function resamplePolyline(
  polyline: Polyline,
  pointCount: number,
  startFraction = 0,
  endFraction = 1,
): Polyline {
  const segments = getSegments(polyline);
  const totalLength = sumBy(segments, (segment) => segment.length);
  const spacing = (totalLength * (endFraction - startFraction)) / (pointCount - 1);
  const points: Point[] = [];
  let distance = totalLength * startFraction;
  segments.forEach((segment, segmentIndex) => {
    // The last segment also takes a point that rounding has moved past its end.
    const isLastSegment = segmentIndex === segments.length - 1;
    while (points.length < pointCount && (distance <= segment.length || isLastSegment)) {
      points.push(getPointOnSegment(segment, distance));
      distance += spacing;
    }
    distance -= segment.length;
  });
  return points;
}

/** Drops each inner point that is closer than `minSpacing` to the last point kept. */
export function simplifyPolyline(polyline: Polyline, minSpacing: number): Polyline {
  const points: Point[] = [];
  polyline.forEach((point, index) => {
    const previous = points[points.length - 1];
    const isLastPoint = index === polyline.length - 1;
    if (previous === undefined || isLastPoint || getDistance(previous, point) >= minSpacing) {
      points.push(point);
    }
  });
  return points;
}
