import { strFromU8 } from 'fflate';

import { PathCommand } from '@/sheet/glyph';

import { encodePdfPath } from './encode-pdf-path';

const { move, line, quadratic, cubic, close } = PathCommand;

test.each([
  { outline: [move, 0, -7, line, 15360, 1005, close], expected: '0 -7 m 15360 1005 l h f' },
  { outline: [move, 0, 0, quadratic, 30, 60, 90, 0], expected: '0 0 m 20 40 50 40 90 0 c f' },
  { outline: [move, 0, 0, cubic, 1, 2, 3, 4, 5, 6], expected: '0 0 m 1 2 3 4 5 6 c f' },
])('$outline becomes $expected', ({ outline, expected }) => {
  expect(strFromU8(encodePdfPath(outline, 'f'))).toBe(expected);
});
