import { getMarkBounds, listMarks, listMarkTexts, loadFirstPage } from '../../../test/sheet-pages';

const CONTENT = { kind: 'penControl', patternIds: ['wave', 'spiral'], rowsPerPattern: 2 };

test('exactly the requested rows are drawn, on blank ruling', async () => {
  const page = await loadFirstPage(CONTENT);

  expect(listMarkTexts(page, 'model', 'border', 'guide')).toEqual([
    'wave',
    'wave',
    'spiral',
    'spiral',
  ]);
});

test('a row is a model with its direction, then traced copies to the end', async () => {
  const page = await loadFirstPage({ ...CONTENT, patternIds: ['wave'], rowsPerPattern: 1 });

  const marks = listMarks(page, 'model', 'direction', 'trace');
  expect(marks.map(({ role, shapes }) => [role, shapes.length])).toEqual([
    ['trace', 11],
    ['model', 1],
    ['direction', 1],
  ]);
  expect(getMarkBounds(marks[0]).right).toBe(194);
});
