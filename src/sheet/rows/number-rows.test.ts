import { getMarkBounds, listMarks, listMarkTexts, loadFirstPage } from '../../../test/sheet-pages';

function buildNumbers(...lines) {
  return { kind: 'numbers', lines, preset: null };
}

test.each([...'0123456789'])('%s has the full height of the left half of a cell', async (digit) => {
  const page = await loadFirstPage(buildNumbers(digit));

  const { left, top, right, bottom } = getMarkBounds(listMarks(page, 'model')[0]);
  expect(left).toBeGreaterThan(15);
  expect(right).toBeLessThan(22.5);
  expect(bottom - top).toBeGreaterThan(13.4);
});

test('every digit and sign has a shape', async () => {
  const page = await loadFirstPage(buildNumbers('1.5 + 2 - 3 × 4 ÷ 6 ='));

  expect(listMarks(page, 'model')[0].shapes).toHaveLength(12);
});

test('numbers use the field grid whatever the layout says', async () => {
  const page = await loadFirstPage(buildNumbers('7'), { gridType: 'blank' });

  expect(listMarkTexts(page, 'guide')[0]).toBe('field');
});

test.each([
  { line: '7', expected: [30, 45, 60, 75] },
  { line: '25', expected: [45, 75, 105, 135] },
])('the traced copies of $line start at $expected mm', async ({ line, expected }) => {
  const page = await loadFirstPage(buildNumbers(line));

  expect(listMarks(page, 'trace').map((mark) => mark.xMm)).toEqual(expected);
});

test.each([
  { cellSizeMm: 12, expected: 4 },
  { cellSizeMm: 15, expected: 3 },
  { cellSizeMm: 20, expected: 2 },
])('a row of $cellSizeMm mm cells holds $expected sums', async ({ cellSizeMm, expected }) => {
  const page = await loadFirstPage(buildNumbers(...Array(6).fill('3 × 4 =')), { cellSizeMm });

  expect(listMarks(page, 'model').filter((mark) => mark.yMm === 37)).toHaveLength(expected);
});

test('a sum is not traced', async () => {
  const page = await loadFirstPage(buildNumbers('9 × 9 ='));

  expect(listMarkTexts(page, 'model', 'trace')).toEqual(['9 × 9 =']);
});

test('a sum leaves a cell for a two-digit answer', async () => {
  const page = await loadFirstPage(buildNumbers('9 × 9 ='));

  expect(getMarkBounds(listMarks(page, 'model')[0]).right).toBeLessThan(45);
  expect(getMarkBounds(listMarks(page, 'border')[0]).right).toBe(60);
});

test('empty blocks complete the last row of sums', async () => {
  const page = await loadFirstPage(buildNumbers('9 × 9 ='));

  const blocks = listMarks(page, 'border').map(getMarkBounds);
  expect(blocks.filter(({ top }) => top === 37).map(({ left }) => left)).toEqual([15, 82.5, 150]);
});
