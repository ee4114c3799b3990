import { compareStrokes, sampleMedian, sampleStroke } from './compare-strokes';
import { getMissReason, type MissReason } from './get-miss-reason';
import { simplifyPolyline, type Polyline } from './polyline';
import { fitsModel, isIncomplete, isOutOfOrder, isTap } from './stroke-checks';

export type StrokeVerdict = 'match' | MissReason;

/** In em-box units. Keeps the tremor of a slow or resting finger from adding to the length. */
const MIN_POINT_SPACING = 8;

/**
 * Judges the drawn `points` as stroke `strokeIndex` of the character with the given `medians`.
 * All coordinates are in the 1024-unit em box, with y pointing down.
 */
export function matchStroke(
  points: Polyline,
  medians: readonly Polyline[],
  strokeIndex: number,
): StrokeVerdict {
  const models = medians.map(sampleMedian);
  const expectedModel = models[strokeIndex];
  if (expectedModel === undefined) {
    throw new RangeError(`strokeIndex ${strokeIndex} is outside ${medians.length} medians`);
  }
  const simplifiedPoints = simplifyPolyline(points, MIN_POINT_SPACING);
  if (isTap(simplifiedPoints)) return 'tooShort';

  const expected = compareStrokes(sampleStroke(simplifiedPoints), expectedModel);
  const earlierModels = models.slice(0, strokeIndex);
  const laterModels = models.slice(strokeIndex + 1);
  const isMatch =
    fitsModel(expected) &&
    !isIncomplete(expected) &&
    !isOutOfOrder(expected, earlierModels, laterModels);
  return isMatch ? 'match' : getMissReason(expected, [...earlierModels, ...laterModels]);
}
