import { buildText } from '../../../test/sheet-pages';
import { DEFAULT_LAYOUT } from '../layout';
import { applyExercise, createLayout, updateLayout } from './layout-changes';

test.each([
  { changes: { repeats: 2 }, expected: { repeats: 2, fadeCount: 2 } },
  { changes: { repeats: 0 }, expected: { repeats: 1, fadeCount: 1 } },
  { changes: { fadeCount: 13 }, expected: { repeats: 12, fadeCount: 12 } },
  { changes: { fadeCount: -1 }, expected: { repeats: 12, fadeCount: 0 } },
])('updateLayout with $changes gives $expected', ({ changes, expected }) => {
  expect(updateLayout(DEFAULT_LAYOUT, changes)).toMatchObject(expected);
});

test.each([
  { exercise: 'passage', expected: { repeats: 3, fadeCount: 1, traceMode: 'solid' } },
  { exercise: 'drill', expected: { repeats: 12, fadeCount: 4, traceMode: 'graded' } },
])('applyExercise sets the copies of a $exercise and keeps the grid', ({ exercise, expected }) => {
  const layout = { ...DEFAULT_LAYOUT, repeats: 7, traceMode: 'outline', gridType: 'rice' };

  expect(applyExercise(layout, exercise)).toMatchObject({
    ...expected,
    exercise,
    gridType: 'rice',
  });
});

test.each([
  { content: buildText('永'), expected: 'rice' },
  { content: { kind: 'penControl', patternIds: ['wave'], rowsPerPattern: 1 }, expected: 'blank' },
  { content: { kind: 'numbers', lines: ['1'], preset: null }, expected: 'field' },
])('createLayout gives $content.kind content the $expected grid', ({ content, expected }) => {
  const layout = createLayout(content, { gridType: 'rice', paper: 'Letter' });

  expect(layout).toMatchObject({ gridType: expected, paper: 'Letter' });
});
