import { PathCommand } from '@/sheet/glyph';

import type { PathSegment, Point } from './path-segments';

/** Twice the area of the control polygon: positive if it runs clockwise with y down. */
function getSignedArea(points: readonly Point[]): number {
  return points.reduce((area, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length] ?? [x, y];
    return area + x * nextY - nextX * y;
  }, 0);
}

/**
 * Reverses `contour` if it runs anticlockwise. Under the nonzero rule, overlapping contours of
 * opposite directions would leave a hole. `contour` is one `move`, its segments and a `close`.
 */
export function orientClockwise(contour: readonly PathSegment[]): readonly PathSegment[] {
  const points = contour.flatMap((segment) => segment.points);
  if (getSignedArea(points) >= 0) return contour;

  points.reverse();
  const reversedSegments = contour
    .slice(1)
    .filter((segment) => segment.command !== PathCommand.close)
    .reverse();
  return [
    { command: PathCommand.move, points: points.splice(0, 1) },
    ...reversedSegments.map((segment) => ({
      command: segment.command,
      points: points.splice(0, segment.points.length),
    })),
    { command: PathCommand.close, points: [] },
  ];
}
