import { createShape } from '../geometry/outline';
import { EM_UNITS, type HanGlyph } from '../glyph';
import { ANNOTATION_COLOR } from './palette';
import type { Mark } from '../page/page';
import type { StrokeStepsElement } from '../page/page-element';

const STEP_PITCH_UNITS = 1130;
const EM_PER_STRIP_HEIGHT = 0.84;

/** Returns one step per stroke: the strokes so far, with the newest in a colour of its own. */
export function createStrokeStepMarks(
  { box, character, newestStrokeColor }: StrokeStepsElement,
  { outlines, hasStrokeOrder }: HanGlyph,
): Mark[] {
  if (!hasStrokeOrder) return [];
  const scale = Math.min(
    (box.heightMm * EM_PER_STRIP_HEIGHT) / EM_UNITS,
    box.widthMm / (outlines.length * STEP_PITCH_UNITS),
  );
  const geometry = {
    text: character,
    xMm: box.xMm,
    yMm: box.yMm + (box.heightMm - EM_UNITS * scale) / 2,
    scaleX: scale,
    scaleY: scale,
  };
  const previousStrokes = outlines.flatMap((_, stepIndex) =>
    outlines.slice(0, stepIndex).map((stroke) => createShape(stroke, stepIndex * STEP_PITCH_UNITS)),
  );
  const newestStrokes = outlines.map((stroke, stepIndex) =>
    createShape(stroke, stepIndex * STEP_PITCH_UNITS),
  );
  return [
    { ...geometry, role: 'previousStrokes', shapes: previousStrokes, color: ANNOTATION_COLOR },
    { ...geometry, role: 'newestStrokes', shapes: newestStrokes, color: newestStrokeColor },
  ];
}
