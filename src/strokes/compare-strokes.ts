import { sum } from 'es-toolkit';

import {
  getCentroid,
  getChord,
  getDistance,
  getLength,
  getPoint,
  resamplePolyline,
  subtractPoints,
  type Point,
  type Polyline,
} from './polyline';

const SAMPLE_COUNT = 16;
const TIP_FRACTION = 0.05;
/**
 * In `cost`, the shape error has the weight SHAPE_WEIGHT_SCALE / (SHAPE_WEIGHT_OFFSET + length):
 * about 5 for a dot and 2 for a full-width stroke, whose shape varies more between attempts.
 */
const SHAPE_WEIGHT_SCALE = 2300;
const SHAPE_WEIGHT_OFFSET = 320;

/** A stroke as evenly spaced points, so that two strokes can be compared point by point. */
export interface SampledStroke {
  /** The whole stroke that was sampled. */
  source: Polyline;
  points: Polyline;
  centroid: Point;
  length: number;
}

type Halves = Record<'first' | 'middle' | 'last', SampledStroke>;

/** Distances are in em-box units. */
export interface StrokeComparison {
  drawn: SampledStroke;
  model: SampledStroke;
  /** Cosine of the angle between the start-to-end vectors; NaN if either is zero. */
  directionCosine: number;
  /** Mean distance between paired points, after aligning the centroids. */
  shapeError: number;
  /** Position and shape error in one number, for ranking models. Lower is more similar. */
  cost: number;
}

/** Samples the part of `polyline` between two fractions of its length. */
export function sampleStroke(
  polyline: Polyline,
  startFraction = 0,
  endFraction = 1,
): SampledStroke {
  const points = resamplePolyline(polyline, SAMPLE_COUNT, startFraction, endFraction);
  const length = getLength(polyline) * (endFraction - startFraction);
  return { source: polyline, points, centroid: getCentroid(points), length };
}

/** Samples `median` without its tips, which a pen or a finger seldom reaches. */
export function sampleMedian(median: Polyline): SampledStroke {
  return { ...sampleStroke(median, TIP_FRACTION, 1 - TIP_FRACTION), length: getLength(median) };
}

/** Samples the first, the middle and the last half of `median`, likewise without its tips. */
export function sampleHalves(median: Polyline): Halves {
  return {
    first: sampleStroke(median, TIP_FRACTION, 0.5),
    middle: sampleStroke(median, 0.25, 0.75),
    last: sampleStroke(median, 0.5, 1 - TIP_FRACTION),
  };
}

function getCosine(first: Point, second: Point): number {
  const dotProduct = first[0] * second[0] + first[1] * second[1];
  return dotProduct / (Math.hypot(first[0], first[1]) * Math.hypot(second[0], second[1]));
}

export function compareStrokes(drawn: SampledStroke, model: SampledStroke): StrokeComparison {
  const offset = subtractPoints(drawn.centroid, model.centroid);
  const pointErrors = drawn.points.map((point, index) =>
    getDistance(subtractPoints(point, offset), getPoint(model.points, index)),
  );
  const shapeError = sum(pointErrors) / SAMPLE_COUNT;
  const shapeWeight = SHAPE_WEIGHT_SCALE / (SHAPE_WEIGHT_OFFSET + model.length);
  return {
    drawn,
    model,
    directionCosine: getCosine(getChord(drawn.points), getChord(model.points)),
    shapeError,
    cost: Math.hypot(offset[0], offset[1], shapeWeight * shapeError),
  };
}
