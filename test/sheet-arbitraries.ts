import fc from 'fast-check';

import { listHanCharacters } from '@/pinyin/han-characters';
import { updateLayout } from '@/sheet/controls/layout-changes';
import {
  CELL_SIZES_MM,
  EXERCISES,
  FONT_FAMILIES,
  GRID_COLORS,
  GRID_TYPES,
  PAPERS,
  TRACE_MODES,
  type Layout,
} from '@/sheet/layout';
import type { SheetDefinition } from '@/sheet/sheet';
import { PEN_PATTERN_IDS, type SheetContent } from '@/sheet/sheet-content';

const SYLLABLES = ['a', 'lǜ', 'zhuāng', 'shuǎng', 'yī', 'ér', 'jiǒng'];
const ENGLISH_WORDS = ['Aa', 'I', 'jump', 'fly,', "It's", 'Wow!', 'mmmmmmmmmmmmmmmmmmmmmmmmmmmmm'];

function createText(characters: string, maxLength: number): fc.Arbitrary<string> {
  return fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength, size: 'max' });
}

function createList<Item>(item: fc.Arbitrary<Item>, maxLength: number): fc.Arbitrary<Item[]> {
  return fc.array(item, { minLength: 1, maxLength, size: 'max' });
}

export const layoutArbitrary: fc.Arbitrary<Layout> = fc
  .record({
    exercise: fc.constantFrom(...EXERCISES),
    gridType: fc.constantFrom(...GRID_TYPES),
    gridColor: fc.constantFrom(...GRID_COLORS),
    fontFamily: fc.constantFrom(...FONT_FAMILIES),
    cellSizeMm: fc.constantFrom(...CELL_SIZES_MM),
    repeats: fc.integer({ min: 1, max: 12 }),
    traceMode: fc.constantFrom(...TRACE_MODES),
    fadeCount: fc.integer({ min: 0, max: 12 }),
    showPinyin: fc.boolean(),
    showStrokeOrder: fc.boolean(),
    showPunctuation: fc.boolean(),
    paper: fc.constantFrom(...PAPERS),
    showTitle: fc.boolean(),
    showDate: fc.boolean(),
  })
  .map((layout) => updateLayout(layout, {}));

const hanContentArbitrary = fc
  .record({
    text: createText('一永矗两条哪宽那短孩成春眠不觉晓學玥〇𬨎，。“”！《》… \n', 50),
    isVerse: fc.boolean(),
    attribution: fc.constantFrom(null, '唐·李白'),
  })
  .map((fields) => ({
    ...fields,
    kind: 'han' as const,
    readings: listHanCharacters(fields.text).map(
      (_, index) => SYLLABLES[index % SYLLABLES.length] ?? '',
    ),
    words: [],
  }));

const numberText = createText('0123456789', 14);

const contentArbitrary: fc.Arbitrary<SheetContent> = fc.oneof(
  { weight: 4, arbitrary: hanContentArbitrary },
  fc.record({
    kind: fc.constant('pinyin'),
    syllables: createList(fc.constantFrom(...SYLLABLES), 25),
  }),
  fc.record({
    kind: fc.constant('english'),
    lines: createList(
      createList(fc.constantFrom(...ENGLISH_WORDS), 8).map((words) => words.join(' ')),
      5,
    ),
  }),
  fc.record({
    kind: fc.constant('numbers'),
    lines: createList(
      fc.oneof(
        numberText,
        fc.constantFrom('3 × 4 =', '8 ÷ 2 =', '9 - 4 =', '3.14'),
        fc.tuple(numberText, numberText).map(([left, right]) => `${left} + ${right} =`),
      ),
      12,
    ),
    preset: fc.constant(null),
  }),
  fc.record({
    kind: fc.constant('penControl'),
    patternIds: fc.subarray([...PEN_PATTERN_IDS], { minLength: 1 }),
    rowsPerPattern: fc.integer({ min: 1, max: 20 }),
  }),
);

export const sheetArbitrary: fc.Arbitrary<SheetDefinition> = fc.record({
  title: createText('生字练习 Wjg1(😀·', 200),
  content: contentArbitrary,
  layout: layoutArbitrary,
});
