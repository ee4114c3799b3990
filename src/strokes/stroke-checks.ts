import { EM_UNITS } from '@/sheet/glyph';

import {
  compareStrokes,
  sampleHalves,
  type SampledStroke,
  type StrokeComparison,
} from './compare-strokes';
import { getDistance, getMeanDistance, getPoint, type Polyline } from './polyline';

// Lengths and distances are in em-box units. After a change, run `npm run bench -- matcher`.

/** A tap stays within this distance of its first point. Lower is more lenient. */
const MAX_TAP_RADIUS = 22;
/** Higher is more lenient. */
const MAX_MEAN_DISTANCE = 0.12 * EM_UNITS;
/** About 78 degrees. Lower is more lenient. */
const MIN_DIRECTION_COSINE = 0.2;
/** Of the model's length. Lower is more lenient. */
const MIN_LENGTH_RATIO = 0.35;
/** The limit is ratio × the model's length + margin. Higher is more lenient. */
const MAX_LENGTH = { ratio: 1.5, margin: 200 };
/** The limit is ratio × the model's length + margin. Higher is more lenient. */
const MAX_SHAPE_ERROR = { ratio: 0.2, margin: 40 };
/** A stroke of at least this fraction of the model's length is complete. Lower is more lenient. */
export const COMPLETE_LENGTH_RATIO = 0.7;
/**
 * Another model is the closer match when its cost is below this fraction of the expected stroke's cost. A likely
 * mistake needs less evidence than an unlikely one. Lower is more lenient.
 */
const MAX_ALTERNATIVE_COST_RATIO = {
  laterStroke: 0.935,
  earlierStroke: 0.5,
  firstHalf: 0.59,
  otherHalf: 0.3,
};

function hasSameDirection({ directionCosine }: StrokeComparison): boolean {
  return directionCosine > MIN_DIRECTION_COSINE;
}

function hasSimilarLength({ drawn, model }: StrokeComparison): boolean {
  return (
    drawn.length >= MIN_LENGTH_RATIO * model.length &&
    drawn.length <= MAX_LENGTH.ratio * model.length + MAX_LENGTH.margin
  );
}

function hasSimilarShape({ shapeError, model }: StrokeComparison): boolean {
  return shapeError <= MAX_SHAPE_ERROR.ratio * model.length + MAX_SHAPE_ERROR.margin;
}

function isNearMedian({ drawn, model }: StrokeComparison): boolean {
  return getMeanDistance(drawn.points, model.source) <= MAX_MEAN_DISTANCE;
}

export function isTap(points: Polyline): boolean {
  return points.every((point) => getDistance(point, getPoint(points, 0)) <= MAX_TAP_RADIUS);
}

/** Returns whether the drawn stroke could be an attempt at the model, ignoring other strokes. */
export function fitsModel(comparison: StrokeComparison): boolean {
  return (
    hasSameDirection(comparison) &&
    hasSimilarLength(comparison) &&
    hasSimilarShape(comparison) &&
    isNearMedian(comparison)
  );
}

function hasCloserModel(
  { drawn, cost }: StrokeComparison,
  models: readonly SampledStroke[],
  costRatio: number,
): boolean {
  return models
    .map((model) => compareStrokes(drawn, model))
    .some((comparison) => comparison.cost < costRatio * cost && fitsModel(comparison));
}

/** Tells half a stroke from a whole stroke written small, which length alone cannot. */
export function isIncomplete(expected: StrokeComparison): boolean {
  if (expected.drawn.length >= COMPLETE_LENGTH_RATIO * expected.model.length) return false;
  const { first, middle, last } = sampleHalves(expected.model.source);
  return (
    hasCloserModel(expected, [first], MAX_ALTERNATIVE_COST_RATIO.firstHalf) ||
    hasCloserModel(expected, [middle, last], MAX_ALTERNATIVE_COST_RATIO.otherHalf)
  );
}

export function isOutOfOrder(
  expected: StrokeComparison,
  earlierModels: readonly SampledStroke[],
  laterModels: readonly SampledStroke[],
): boolean {
  return (
    hasCloserModel(expected, laterModels, MAX_ALTERNATIVE_COST_RATIO.laterStroke) ||
    hasCloserModel(expected, earlierModels, MAX_ALTERNATIVE_COST_RATIO.earlierStroke)
  );
}
