import { PEN_PATTERNS } from './pen-patterns';

test('the patterns are ordered from basic to advanced', () => {
  expect(PEN_PATTERNS.map(({ order, id, level }) => `${order} ${id} ${level}`)).toEqual([
    '1 horizontal 1',
    '2 vertical 1',
    '3 wave 2',
    '4 zigzag 2',
    '5 spiral 3',
    '6 nestedSquare 3',
    '7 crossDiagonal 3',
  ]);
});
