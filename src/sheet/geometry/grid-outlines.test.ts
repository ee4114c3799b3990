import { formatSvgPath } from '@/render/format-svg-path';

import { getGridCellOutlines } from './grid-outlines';

test.each([
  { gridType: 'field', expected: 'M0 512l1024 0m-512 -512l0 1024' },
  {
    gridType: 'rice',
    expected: 'M0 512l1024 0m-512 -512l0 1024m-512 -1024l1024 1024m0 -1024l-1024 1024',
  },
  {
    gridType: 'nine',
    expected: 'M0 341l1024 0m-683 -341l0 1024m-341 -341l1024 0m-341 -683l0 1024',
  },
  { gridType: 'cross', expected: 'M0 0l1024 1024m0 -1024l-1024 1024' },
  { gridType: 'square', expected: '' },
])('the guides of $gridType have the path "$expected"', ({ gridType, expected }) => {
  expect(formatSvgPath(getGridCellOutlines(gridType).guides)).toBe(expected);
});

test('the blank grid has no lines', () => {
  expect(getGridCellOutlines('blank')).toEqual({ border: [], guides: [] });
});
