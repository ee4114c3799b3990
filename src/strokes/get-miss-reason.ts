import { minBy } from 'es-toolkit';

import {
  compareStrokes,
  sampleStroke,
  type SampledStroke,
  type StrokeComparison,
} from './compare-strokes';
import { COMPLETE_LENGTH_RATIO, fitsModel } from './stroke-checks';

export type MissReason = 'reversed' | 'wrongOrder' | 'tooShort' | 'offTarget';

/** Where a partial stroke lies within its model: 0 is at the start and 1 is at the end. */
const PARTIAL_ALIGNMENTS = [0, 0.5, 1];

function reverseStroke(stroke: SampledStroke): SampledStroke {
  return { ...stroke, points: [...stroke.points].reverse() };
}

/** Returns the start, the middle and the end of the model, each as long as the drawn stroke. */
function getPartialModels({ drawn, model }: StrokeComparison): SampledStroke[] {
  const lengthRatio = drawn.length / model.length;
  if (lengthRatio >= COMPLETE_LENGTH_RATIO) return [];
  return PARTIAL_ALIGNMENTS.map((alignment) => {
    const startFraction = alignment * (1 - lengthRatio);
    return sampleStroke(model.source, startFraction, startFraction + lengthRatio);
  });
}

/**
 * Returns the mistake that the drawn stroke resembles most, or `offTarget` if it fits none.
 * The check that failed is no guide: a later stroke is often also reversed, short or distant.
 */
export function getMissReason(
  expected: StrokeComparison,
  otherModels: readonly SampledStroke[],
): MissReason {
  const mistakes: { reason: MissReason; models: readonly SampledStroke[] }[] = [
    { reason: 'reversed', models: [reverseStroke(expected.model)] },
    { reason: 'tooShort', models: getPartialModels(expected) },
    { reason: 'wrongOrder', models: otherModels },
  ];
  const candidates = mistakes
    .flatMap(({ reason, models }) =>
      models.map((model) => ({ reason, comparison: compareStrokes(expected.drawn, model) })),
    )
    .filter(({ comparison }) => fitsModel(comparison));
  return minBy(candidates, ({ comparison }) => comparison.cost)?.reason ?? 'offTarget';
}
