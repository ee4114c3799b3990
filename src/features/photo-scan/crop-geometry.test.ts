import fc from 'fast-check';

import { fitSize, FULL_REGION, moveCorner, moveRegion } from './crop-geometry';

const IMAGE_SIZE = { width: 176, height: 352 };
const CENTER_REGION = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
const TOP_LEFT = { horizontalEdge: 'left', verticalEdge: 'top' };
const BOTTOM_RIGHT = { horizontalEdge: 'right', verticalEdge: 'bottom' };

test.each([
  { aspectRatio: 2, expected: { width: 300, height: 150 } },
  { aspectRatio: 0.5, expected: { width: 200, height: 400 } },
])('an image of aspect ratio $aspectRatio fits inside 300 × 400', ({ aspectRatio, expected }) => {
  expect(fitSize(aspectRatio, { width: 300, height: 400 })).toEqual(expected);
});

test.each([
  {
    behaviour: 'follows the drag',
    corner: TOP_LEFT,
    distance: -22,
    expected: { left: 0.125, top: 0.1875, right: 0.75, bottom: 0.75 },
  },
  {
    behaviour: 'stops at the top left of the image',
    corner: TOP_LEFT,
    distance: -999,
    expected: { left: 0, top: 0, right: 0.75, bottom: 0.75 },
  },
  {
    behaviour: 'stops at the bottom right of the image',
    corner: BOTTOM_RIGHT,
    distance: 999,
    expected: { left: 0.25, top: 0.25, right: 1, bottom: 1 },
  },
  {
    behaviour: 'stops 44 points before the bottom right corner',
    corner: TOP_LEFT,
    distance: 999,
    expected: { left: 0.5, top: 0.625, right: 0.75, bottom: 0.75 },
  },
  {
    behaviour: 'stops 44 points before the top left corner',
    corner: BOTTOM_RIGHT,
    distance: -999,
    expected: { left: 0.25, top: 0.25, right: 0.5, bottom: 0.375 },
  },
])('a corner $behaviour', ({ corner, distance, expected }) => {
  const translation = { translationX: distance, translationY: distance };

  expect(moveCorner(CENTER_REGION, corner, translation, IMAGE_SIZE)).toEqual(expected);
});

test('a moved region keeps its size at the edge of the image', () => {
  const translation = { translationX: 999, translationY: -44 };

  expect(moveRegion(CENTER_REGION, translation, IMAGE_SIZE)).toEqual({
    left: 0.5,
    top: 0.125,
    right: 1,
    bottom: 0.625,
  });
});

test('any sequence of drags leaves a non-empty region inside the image', () => {
  const side = fc.integer({ min: 5, max: 800 });
  const distance = fc.integer({ min: -900, max: 900 });
  const corner = fc.record({
    horizontalEdge: fc.constantFrom('left', 'right'),
    verticalEdge: fc.constantFrom('top', 'bottom'),
  });
  const drag = fc.record({
    corner: fc.option(corner, { freq: 2 }),
    translationX: distance,
    translationY: distance,
  });

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(drag), (imageSize, drags) => {
      const { left, top, right, bottom } = drags.reduce(
        (region, { corner, ...translation }) =>
          corner
            ? moveCorner(region, corner, translation, imageSize)
            : moveRegion(region, translation, imageSize),
        FULL_REGION,
      );
      return left >= 0 && left < right && right <= 1 && top >= 0 && top < bottom && bottom <= 1;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
