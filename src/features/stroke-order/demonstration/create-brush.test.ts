import { PathCommand } from '@/sheet/glyph';

import { createBrush } from './create-brush';

const { move, line, quadratic, close } = PathCommand;
const MEDIAN = [
  [200, 500],
  [600, 500],
];

test('the brush is wide enough for the farthest point of the outline', () => {
  const stroke = [move, 200, 480, quadratic, 400, 412, 600, 480, line, 600, 520, close];

  expect(createBrush(stroke, MEDIAN).width).toBe(200);
});

test('the brush starts one width before the median', () => {
  const stroke = [move, 200, 462, line, 600, 462, line, 600, 538, line, 200, 538, close];

  expect(createBrush(stroke, MEDIAN)).toEqual({
    points: [[100, 500], ...MEDIAN],
    length: 500,
    width: 100,
  });
});
