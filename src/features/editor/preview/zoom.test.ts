import { FITTED_ZOOM, getVisibleRegion, panZoom, scaleZoom } from './zoom';

const FRAME = { viewport: { width: 400, height: 800 }, pageSize: { width: 400, height: 600 } };
const CENTER = { x: 200, y: 400 };

test('scaling keeps the point under the focus at its position', () => {
  expect(scaleZoom(FITTED_ZOOM, 2, { x: 100, y: 450 }, FRAME)).toEqual({
    scale: 2,
    x: 100,
    y: -50,
  });
});

test('the scale stops at 6', () => {
  expect(scaleZoom(FITTED_ZOOM, 10, CENTER, FRAME).scale).toBe(6);
});

test('scaling below 1 centres the page at its fitted size', () => {
  expect(scaleZoom({ scale: 2, x: 100, y: -50 }, 0.1, CENTER, FRAME)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

test('panning stops at the edges of the page', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -200 });
});

test.each([
  { input: FITTED_ZOOM, expected: { left: 0, top: 0, width: 400, height: 600 } },
  {
    input: { scale: 2, x: 200, y: -200 },
    expected: { left: 0, top: 200, width: 200, height: 400 },
  },
])('the visible region at scale $input.scale is inside the page', ({ input, expected }) => {
  expect(getVisibleRegion(input, FRAME)).toEqual(expected);
});
