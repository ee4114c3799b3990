import { PathCommand } from '@/sheet/glyph';

import { formatSvgPath, formatTranslatedSvgPath } from './format-svg-path';

const { move, line, quadratic, cubic, close } = PathCommand;

test.each([
  { outline: [], expected: '' },
  { outline: [move, 10, 20, line, 5, 25], expected: 'M10 20l-5 5' },
  {
    outline: [move, 1, 1, quadratic, 2, 3, 4, 5, cubic, 5, 5, 6, 6, 7, 7],
    expected: 'M1 1q1 2 3 4c1 0 2 1 3 2',
  },
  { outline: [move, 10, 10, line, 20, 10, close, move, 12, 12], expected: 'M10 10l10 0zm2 2' },
])('$outline becomes $expected', ({ outline, expected }) => {
  expect(formatSvgPath(outline)).toBe(expected);
});

test('an offset moves only the first point', () => {
  expect(formatTranslatedSvgPath([move, 10, 20, line, 5, 25], 100, -30)).toBe('M110 -10l-5 5');
});
