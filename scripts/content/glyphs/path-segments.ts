import { chunk } from 'es-toolkit';
import type { Glyph } from 'fontkit';
import { SVGPathData } from 'svg-pathdata';

import { type Outline, PathCommand } from '@/sheet/glyph';

export type Point = [x: number, y: number];

export interface PathSegment {
  command: (typeof PathCommand)[keyof typeof PathCommand];
  /** Control points, then the end point. Empty for `close`. */
  points: Point[];
}

const FONTKIT_COMMANDS = {
  moveTo: PathCommand.move,
  lineTo: PathCommand.line,
  quadraticCurveTo: PathCommand.quadratic,
  bezierCurveTo: PathCommand.cubic,
  closePath: PathCommand.close,
} as const;

function createSegment(command: PathSegment['command'], coordinates: number[]): PathSegment {
  return { command, points: chunk(coordinates, 2).map(([x = NaN, y = NaN]) => [x, y]) };
}

export function getGlyphSegments(glyph: Glyph): PathSegment[] {
  return glyph.path.commands.map(({ command, args }) =>
    createSegment(FONTKIT_COMMANDS[command], args),
  );
}

/** Accepts the commands M, L, Q, C and Z. */
export function parseSvgPath(svgPath: string): PathSegment[] {
  return new SVGPathData(svgPath).toAbs().commands.map((item) => {
    switch (item.type) {
      case SVGPathData.MOVE_TO:
        return createSegment(PathCommand.move, [item.x, item.y]);
      case SVGPathData.LINE_TO:
        return createSegment(PathCommand.line, [item.x, item.y]);
      case SVGPathData.QUAD_TO:
        return createSegment(PathCommand.quadratic, [item.x1, item.y1, item.x, item.y]);
      case SVGPathData.CURVE_TO:
        return createSegment(PathCommand.cubic, [
          item.x1,
          item.y1,
          item.x2,
          item.y2,
          item.x,
          item.y,
        ]);
      case SVGPathData.CLOSE_PATH:
        return createSegment(PathCommand.close, []);
      default:
        throw new Error(`Unsupported command type ${item.type} in SVG path "${svgPath}"`);
    }
  });
}

export function transformSegments(
  segments: readonly PathSegment[],
  transformPoint: (point: Point) => Point,
): PathSegment[] {
  return segments.map(({ command, points }) => ({ command, points: points.map(transformPoint) }));
}

function isSamePoint(first: Point | undefined, second: Point | undefined): boolean {
  return first?.[0] === second?.[0] && first?.[1] === second?.[1];
}

/** Rounds to integers, and drops segments of zero length and lines that `close` draws anyway. */
export function createOutline(segments: readonly PathSegment[]): Outline {
  const rounded = transformSegments(segments, ([x, y]) => [Math.round(x), Math.round(y)]);
  const outline: number[] = [];
  let startPoint: Point | undefined;
  let currentPoint: Point | undefined;
  for (const [index, { command, points }] of rounded.entries()) {
    const endPoint = points.at(-1);
    const hasZeroLength =
      command !== PathCommand.move &&
      command !== PathCommand.close &&
      points.every((point) => isSamePoint(point, currentPoint));
    const isClosingLine =
      command === PathCommand.line &&
      rounded[index + 1]?.command === PathCommand.close &&
      isSamePoint(endPoint, startPoint);
    if (hasZeroLength || isClosingLine) continue;
    if (command === PathCommand.move) startPoint = endPoint;
    currentPoint = endPoint;
    outline.push(command);
    for (const [x, y] of points) outline.push(x, y);
  }
  return outline;
}
