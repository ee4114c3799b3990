import { range } from 'es-toolkit';

import type { Outline } from '../glyph';
import { PEN_PATTERN_IDS, type PenPatternId } from '../sheet-content';
import { CELL_UNITS } from './grid-outlines';
import { createLineOutline, type FlatPolyline } from './outline';

interface PenPattern {
  id: PenPatternId;
  level: 1 | 2 | 3;
  /** In the range 1..7, from basic to advanced. */
  order: number;
}

const LEVELS: Record<PenPatternId, PenPattern['level']> = {
  horizontal: 1,
  vertical: 1,
  wave: 2,
  zigzag: 2,
  spiral: 3,
  nestedSquare: 3,
  crossDiagonal: 3,
};

export const PEN_PATTERNS: readonly PenPattern[] = PEN_PATTERN_IDS.map((id, index) => ({
  id,
  level: LEVELS[id],
  order: index + 1,
}));

const CENTER = CELL_UNITS / 2;
const START = 112;
const END = CELL_UNITS - START;
const LINE_POSITIONS = [CENTER - 270, CENTER, CENTER + 270];
const AMPLITUDE = 270;
const WAVE_SEGMENT_COUNT = 48;
const SPIRAL_TURN_COUNT = 3;
const SPIRAL_SEGMENT_COUNT = 144;
const SPIRAL_RADIUS = 440;

/** Samples `getPoint` over the range 0..1. */
function sampleCurve(segmentCount: number, getPoint: (progress: number) => number[]): FlatPolyline {
  return range(segmentCount + 1).flatMap((index) => getPoint(index / segmentCount));
}

function createWave(): FlatPolyline {
  return sampleCurve(WAVE_SEGMENT_COUNT, (progress) => [
    progress * CELL_UNITS,
    CENTER - AMPLITUDE * Math.sin(2 * Math.PI * progress),
  ]);
}

function createZigzag(): FlatPolyline {
  return range(5).flatMap((index) => [
    (index * CELL_UNITS) / 4,
    CENTER + (index % 2 === 0 ? AMPLITUDE : -AMPLITUDE),
  ]);
}

/** Runs clockwise from the top to the centre. */
function createSpiral(): FlatPolyline {
  const turnSpacing = SPIRAL_RADIUS / SPIRAL_TURN_COUNT;
  return sampleCurve(SPIRAL_SEGMENT_COUNT, (progress) => {
    const angle = 2 * Math.PI * SPIRAL_TURN_COUNT * progress;
    const radius = SPIRAL_RADIUS * (1 - progress);
    return [
      CENTER - turnSpacing / 4 + radius * Math.sin(angle),
      CENTER + turnSpacing / 4 - radius * Math.cos(angle),
    ];
  });
}

function createSquare(inset: number): FlatPolyline {
  const [min, max] = [START + inset, END - inset];
  return [min, min, max, min, max, max, min, max, min, min];
}

/** The pen strokes of one cell. Each runs in the direction of writing. */
export const PEN_PATTERN_STROKES: Record<PenPatternId, readonly FlatPolyline[]> = {
  horizontal: LINE_POSITIONS.map((y) => [START, y, END, y]),
  vertical: LINE_POSITIONS.map((x) => [x, START, x, END]),
  wave: [createWave()],
  zigzag: [createZigzag()],
  spiral: [createSpiral()],
  nestedSquare: [0, 140, 280].map(createSquare),
  crossDiagonal: [
    [END, START, START, END],
    [START, START, END, END],
  ],
};

/** Returns the lines to stroke for one cell of side `CELL_UNITS`. */
export function getPenPatternOutline(patternId: PenPatternId): Outline {
  return createLineOutline(PEN_PATTERN_STROKES[patternId]);
}
