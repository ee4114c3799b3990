import { windowed } from 'es-toolkit';

import { type LatinGlyph, PathCommand } from '@/sheet/glyph';

import { createOutline, type PathSegment, type Point } from './path-segments';

/** Half the pen width of the `english` font, in em units. */
const PEN_RADIUS = 31;
/** Control-point distance, in radii, of the cubic curve that approximates a quarter circle. */
const ARC_CONTROL = 0.5523;
/** Centre-line limits that give the height of the font's other digits. */
const TOP = -691 + PEN_RADIUS;
const BOTTOM = -PEN_RADIUS;

/** Centre lines of the digits that mainland schools write differently from the font. */
const DIGIT_STROKES: Record<string, { advanceWidth: number; strokes: Point[][] }> = {
  1: {
    advanceWidth: 340,
    strokes: [
      [
        [245, TOP],
        [95, BOTTOM],
      ],
    ],
  },
  4: {
    advanceWidth: 530,
    strokes: [
      [
        [265, TOP],
        [60, -225],
        [470, -225],
      ],
      [
        [405, TOP],
        [270, BOTTOM],
      ],
    ],
  },
  7: {
    advanceWidth: 490,
    strokes: [
      [
        [90, TOP],
        [445, TOP],
        [185, BOTTOM],
      ],
    ],
  },
};

/** Returns the contour of a straight pen stroke with round ends. */
function createStrokeContour(start: Point, end: Point): PathSegment[] {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const [unitX, unitY] = [Math.cos(angle) * PEN_RADIUS, Math.sin(angle) * PEN_RADIUS];

  function offsetPoint([x, y]: Point, along: number, across: number): Point {
    return [x + along * unitX - across * unitY, y + along * unitY + across * unitX];
  }

  function createCap(center: Point, direction: 1 | -1): PathSegment[] {
    const control = direction * ARC_CONTROL;
    return [
      [
        offsetPoint(center, control, -direction),
        offsetPoint(center, direction, -control),
        offsetPoint(center, direction, 0),
      ],
      [
        offsetPoint(center, direction, control),
        offsetPoint(center, control, direction),
        offsetPoint(center, 0, direction),
      ],
    ].map((points) => ({ command: PathCommand.cubic, points }));
  }

  return [
    { command: PathCommand.move, points: [offsetPoint(start, 0, -1)] },
    { command: PathCommand.line, points: [offsetPoint(end, 0, -1)] },
    ...createCap(end, 1),
    { command: PathCommand.line, points: [offsetPoint(start, 0, 1)] },
    ...createCap(start, -1),
    { command: PathCommand.close, points: [] },
  ];
}

function createPolylineContours(points: Point[]): PathSegment[] {
  return windowed(points, 2).flatMap(([start, end]) =>
    start && end ? createStrokeContour(start, end) : [],
  );
}

export function createSchoolDigits(): Map<string, LatinGlyph> {
  return new Map(
    Object.entries(DIGIT_STROKES).map(([digit, { advanceWidth, strokes }]) => [
      digit,
      { advanceWidth, outline: createOutline(strokes.flatMap(createPolylineContours)) },
    ]),
  );
}
