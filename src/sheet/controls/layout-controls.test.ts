import { isEqual, omit } from 'es-toolkit';
import fc from 'fast-check';

import { listLayoutControls } from './layout-controls';
import { layoutArbitrary, sheetArbitrary } from '../../../test/sheet-arbitraries';
import { buildText, defineSheet, loadAllPages } from '../../../test/sheet-pages';

const HAN = buildText('春天，\n来了。', 'chūn tiān lái le');
const SHEETS = [
  {
    name: 'a drill',
    sheet: defineSheet(HAN),
    expected:
      'exercise gridType gridColor fontFamily repeats fadeCount traceMode showPinyin showStrokeOrder',
  },
  {
    name: 'a drill of one repeat',
    sheet: defineSheet(HAN, { repeats: 1, fadeCount: 1 }),
    expected: 'exercise gridType gridColor fontFamily repeats showPinyin showStrokeOrder',
  },
  {
    name: 'a passage',
    sheet: defineSheet(HAN, { exercise: 'passage' }),
    expected:
      'exercise gridType gridColor fontFamily repeats fadeCount traceMode showPinyin showPunctuation',
  },
  {
    name: 'a dictation',
    sheet: defineSheet(HAN, { exercise: 'dictation' }),
    expected: 'exercise gridType gridColor',
  },
  {
    name: 'pinyin',
    sheet: defineSheet({ kind: 'pinyin', syllables: ['a'] }),
    expected: 'gridColor fadeCount traceMode',
  },
  {
    name: 'digits',
    sheet: defineSheet({ kind: 'numbers', lines: ['1'], preset: null }),
    expected: 'gridColor fadeCount traceMode',
  },
  {
    name: 'sums',
    sheet: defineSheet({ kind: 'numbers', lines: ['1 + 1 ='], preset: null }),
    expected: 'gridColor',
  },
  {
    name: 'pen control',
    sheet: defineSheet({ kind: 'penControl', patternIds: ['wave'], rowsPerPattern: 1 }),
    expected: 'gridColor',
  },
];
const OTHER_VALUES = {
  gridType: 'rice',
  gridColor: 'red',
  fontFamily: 'song',
  cellSizeMm: 12,
  repeats: 5,
  traceMode: 'outline',
  fadeCount: 0,
  showPinyin: false,
  showStrokeOrder: false,
  showPunctuation: true,
  paper: 'Letter',
  showTitle: false,
  showDate: false,
};

test.each(SHEETS)(
  '$name lists the controls $expected and those of the page',
  ({ sheet, expected }) => {
    expect(listLayoutControls(sheet.content, sheet.layout).join(' ')).toBe(
      `${expected} cellSizeMm paper showTitle showDate`,
    );
  },
);

test.each(SHEETS)('every listed control changes $name', async ({ sheet }) => {
  const otherValues = {
    ...OTHER_VALUES,
    exercise: sheet.layout.exercise === 'drill' ? 'passage' : 'drill',
  };
  const pages = await loadAllPages(sheet);

  for (const control of listLayoutControls(sheet.content, sheet.layout)) {
    const layout = { ...sheet.layout, [control]: otherValues[control] };
    const isUnchanged = isEqual(await loadAllPages({ ...sheet, layout }), pages);

    expect({ control, isUnchanged }).toEqual({ control, isUnchanged: false });
  }
});

test('a field that is not listed changes no mark', async () => {
  const property = fc.asyncProperty(sheetArbitrary, layoutArbitrary, async (sheet, otherLayout) => {
    const unlistedFields = omit(otherLayout, listLayoutControls(sheet.content, sheet.layout));

    const pages = await loadAllPages({ ...sheet, layout: { ...sheet.layout, ...unlistedFields } });

    expect(isEqual(pages, await loadAllPages(sheet))).toBe(true);
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});
