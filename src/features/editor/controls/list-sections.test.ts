import { DEFAULT_LAYOUT } from '@/sheet/layout';

import { listSections } from './list-sections';
import { buildSheet } from '../../../../test/build-sheet';

test.each([
  { name: 'a drill', input: {}, expected: ['exercise', 'grid', 'typeface', 'tracing', 'page'] },
  {
    name: 'a dictation',
    input: { layout: { ...DEFAULT_LAYOUT, exercise: 'dictation' } },
    expected: ['exercise', 'grid', 'page'],
  },
  {
    name: 'pen control',
    input: { content: { kind: 'penControl', patternIds: ['wave'], rowsPerPattern: 1 } },
    expected: ['grid', 'page'],
  },
  {
    name: 'generated problems',
    input: { content: { kind: 'numbers', lines: ['1 + 1 ='], preset: 'addition' } },
    expected: ['problems', 'grid', 'page'],
  },
  {
    name: 'typed problems',
    input: { content: { kind: 'numbers', lines: ['1 + 1 ='], preset: null } },
    expected: ['grid', 'page'],
  },
  {
    name: 'the digits preset',
    input: { content: { kind: 'numbers', lines: ['0', '1'], preset: 'digits' } },
    expected: ['grid', 'tracing', 'page'],
  },
])('$name has the sections $expected', ({ input, expected }) => {
  expect(listSections(buildSheet(input))).toEqual(expected);
});
