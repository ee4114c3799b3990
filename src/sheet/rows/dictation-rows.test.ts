import {
  buildText,
  formatCellRows,
  getMarkBounds,
  listMarks,
  listMarkTexts,
  loadFirstPage,
} from '../../../test/sheet-pages';

const DICTATION = { exercise: 'dictation' };

test('typed words become joined empty cells under their pinyin', async () => {
  const page = await loadFirstPage(
    buildText('朋友，小蝌蚪 床', 'péng you xiǎo kē dǒu chuáng'),
    DICTATION,
  );

  expect(formatCellRows(page).slice(0, 3)).toEqual(['__', '___', '_']);
  expect(page.text).toBe('péng you xiǎo kē dǒu chuáng');
});

test("a lesson's word table replaces its characters", async () => {
  const words = [{ text: '哪里', readings: ['nǎ', 'lǐ'] }];

  const page = await loadFirstPage(buildText('两', 'liǎng', { words }), DICTATION);

  expect(listMarkTexts(page, 'pinyin')).toEqual(['nǎ', 'lǐ']);
});

test('a word that does not fit moves whole to the next row', async () => {
  const content = buildText('一二三四 一二三四 一二三四', Array(12).fill('yī').join(' '));

  const page = await loadFirstPage(content, DICTATION);

  const words = listMarks(page, 'guide').slice(0, 3).map(getMarkBounds);
  expect(words.map(({ left, right }) => [left, right])).toEqual([
    [15, 75],
    [82.5, 142.5],
    [15, 75],
  ]);
});

test.each([
  { text: '一二', expected: [15, 52.5, 90, 127.5, 165] },
  { text: '一二三四 一二 一二 一二', expected: [15, 85, 125, 165] },
])('the first row of $text spans the page, with words at $expected', async ({ text, expected }) => {
  const page = await loadFirstPage(buildText(text, Array(10).fill('yī').join(' ')), DICTATION);

  const words = listMarks(page, 'guide').map(getMarkBounds);
  const firstRow = words.filter(({ top }) => top === words[0].top);
  expect(firstRow.map(({ left }) => left)).toEqual(expected);
});

test('an erhua joins the previous syllable', async () => {
  const page = await loadFirstPage(buildText('哪儿', 'nǎ r'), DICTATION);

  expect(listMarkTexts(page, 'pinyin')).toEqual(['nǎr']);
});

test('the 儿 of an erhua keeps a cell', async () => {
  const page = await loadFirstPage(buildText('哪儿', 'nǎ r'), DICTATION);

  expect(formatCellRows(page)[0]).toBe('__');
});

test('a character with no reading is given', async () => {
  const page = await loadFirstPage(buildText('朋友', 'péng '), DICTATION);

  expect(formatCellRows(page)[0]).toBe('_友');
});

test.each([
  { title: '朋友学…', expected: '词语练习' },
  { title: '第三单元', expected: '第三单元' },
])(
  'the title $title is printed as $expected, so that it gives no answer',
  async ({ title, expected }) => {
    const page = await loadFirstPage(buildText('朋友 学校', 'péng you xué xiào'), DICTATION, title);

    expect(listMarkTexts(page, 'title')).toEqual([expected]);
  },
);

test.each([
  { title: '小蝌蚪找妈妈', word: '妈妈', expected: '词语练习' },
  { title: '日月山川', word: '日', expected: '词语练习' },
  { title: '小蝌蚪找妈妈', word: '找到', expected: '小蝌蚪找妈妈' },
  { title: '秋天（看拼音写词语）', word: '看', expected: '秋天（看拼音写词语）' },
])('the lesson $title with the word $word is headed $expected', async (row) => {
  const words = [{ text: row.word, readings: [...row.word].map(() => 'mā') }];

  const page = await loadFirstPage(buildText('两', 'liǎng', { words }), DICTATION, row.title);

  expect(listMarkTexts(page, 'title')).toEqual([row.expected]);
});
