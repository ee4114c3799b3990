import {
  buildText,
  defineSheet,
  formatCellRows,
  listMarkTexts,
  loadAllPages,
  loadFirstPage,
} from '../../../test/sheet-pages';

const PASSAGE = { exercise: 'passage', repeats: 3, fadeCount: 1, traceMode: 'solid' };
const MODEL_ROWS = { ...PASSAGE, repeats: 1, cellSizeMm: 20 };
const QUATRAIN = buildText('床前明月光，\n疑是地上霜。\n举头望明月，\n低头思故乡。', '', {
  isVerse: true,
  attribution: '唐·李白',
});

async function listFilledRows(content, layout) {
  return formatCellRows(await loadFirstPage(content, layout)).filter((row) => /[^_]/.test(row));
}

test('a line has a model row, a traced row and an empty row', async () => {
  const page = await loadFirstPage(buildText('春天\n来了'), PASSAGE);

  expect(formatCellRows(page).slice(0, 4)).toEqual([
    '春天__________',
    '春天__________',
    '____________',
    '来了__________',
  ]);
});

test.each([
  {
    rule: 'hidden punctuation takes no cell',
    text: '一二，三。',
    showPunctuation: false,
    expected: ['一二三______'],
  },
  {
    rule: 'a shown mark takes a cell',
    text: '一二，三。',
    showPunctuation: true,
    expected: ['一二，三。____'],
  },
  {
    rule: 'closing marks share the last cell',
    text: '一二三四五六七八九。”十',
    showPunctuation: true,
    expected: ['一二三四五六七八[九。”]', '十________'],
  },
  {
    rule: 'an opening mark does not end a row',
    text: '一二三四五六七八“九”',
    showPunctuation: true,
    expected: ['一二三四五六七八_', '“九”______'],
  },
])('in prose, $rule', async ({ text, showPunctuation, expected }) => {
  expect(await listFilledRows(buildText(text), { ...MODEL_ROWS, showPunctuation })).toEqual(
    expected,
  );
});

test.each([
  { rule: 'a line is centred', text: '床前明月光', expected: ['__床前明月光__'] },
  {
    rule: 'a column is dropped to centre a line exactly',
    text: '关关雎鸠',
    expected: ['__关关雎鸠__'],
  },
  {
    rule: 'a long line breaks between clauses',
    text: '一二三四五六七，八九十',
    expected: ['_一二三四五六七_', '___八九十___'],
  },
  {
    rule: 'a long clause breaks evenly',
    text: '一二三四五六七八九十',
    expected: ['__一二三四五__', '__六七八九十__'],
  },
])('in verse, $rule', async ({ text, expected }) => {
  expect(await listFilledRows(buildText(text, '', { isVerse: true }), MODEL_ROWS)).toEqual(
    expected,
  );
});

test.each([{ paper: 'A4' }, { paper: 'Letter' }, { cellSizeMm: 20, showPinyin: false }])(
  'a quatrain fits on one page with %j',
  async (layout) => {
    expect(await loadAllPages(defineSheet(QUATRAIN, { ...PASSAGE, ...layout }))).toHaveLength(1);
  },
);

test('the dynasty and author are printed', async () => {
  const page = await loadFirstPage(QUATRAIN, { ...PASSAGE, showDate: false });

  expect(listMarkTexts(page, 'label')).toEqual(['唐李白', '·']);
});

test('pinyin is above the model row only, with erhua joined to its syllable', async () => {
  const page = await loadFirstPage(buildText('一会儿', 'yí huì r'), PASSAGE);

  expect(listMarkTexts(page, 'pinyin')).toEqual(['yí', 'huìr']);
});

test('the rows of a line continue on the next page if they are taller than a page', async () => {
  const layout = { ...PASSAGE, repeats: 12, fadeCount: 11, cellSizeMm: 20, paper: 'Letter' };

  const pages = await loadAllPages(defineSheet(buildText('永'), layout));

  expect(pages.map((page) => listMarkTexts(page, 'model', 'trace').length)).toEqual([10, 2]);
});
