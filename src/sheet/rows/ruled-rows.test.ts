import { getMarkBounds, listMarks, listMarkTexts, loadFirstPage } from '../../../test/sheet-pages';

test.each([
  { content: { kind: 'pinyin', syllables: ['x'] }, expected: { top: 37, bottom: 55 } },
  { content: { kind: 'english', lines: ['x'] }, expected: { top: 37, bottom: 52 } },
])('$content.kind ruling spans $expected', async ({ content, expected }) => {
  const page = await loadFirstPage(content);

  expect(getMarkBounds(listMarks(page, 'border')[0])).toMatchObject(expected);
});

test.each([
  { content: { kind: 'pinyin', syllables: ['x'] }, top: 43, bottom: 49 },
  { content: { kind: 'english', lines: ['x'] }, top: 42, bottom: 47 },
])('the x-height of $content.kind fills the middle space', async ({ content, top, bottom }) => {
  const page = await loadFirstPage(content);

  const bounds = getMarkBounds(listMarks(page, 'model')[0]);
  expect(bounds.top).toBeCloseTo(top, 0);
  expect(bounds.bottom).toBeCloseTo(bottom, 0);
});

test('the third line is a red baseline', async () => {
  const page = await loadFirstPage({ kind: 'english', lines: ['a'] });

  expect(listMarks(page, 'baseline')[0].color).toBe('#D9483B');
  expect(getMarkBounds(listMarks(page, 'baseline')[0]).top).toBe(47);
});

test.each([
  { syllable: 'mā', fadeCount: 4, expected: 4 },
  { syllable: 'mā', fadeCount: 0, expected: 0 },
  { syllable: 'zhuāng', fadeCount: 12, expected: 1 },
])(
  '$syllable with fadeCount $fadeCount has $expected traced copies and room to write',
  async ({ syllable, fadeCount, expected }) => {
    const page = await loadFirstPage({ kind: 'pinyin', syllables: [syllable] }, { fadeCount });

    expect(listMarks(page, 'trace')).toHaveLength(expected);
  },
);

test('a sentence wraps at words, and each line has a traced row and an empty row', async () => {
  const lines = ["The quick brown fox jumps over the lazy dog, doesn't it?"];

  const page = await loadFirstPage({ kind: 'english', lines });

  expect(
    listMarks(page, 'model', 'trace').map(({ role, text, yMm }) => [role, text, Math.round(yMm)]),
  ).toEqual([
    ['model', 'The quick brown fox jumps over the lazy', 47],
    ['trace', 'The quick brown fox jumps over the lazy', 69],
    ['model', "dog, doesn't it?", 113],
    ['trace', "dog, doesn't it?", 135],
  ]);
});

test('the last word of a sentence is not left alone on a row', async () => {
  const lines = ['The quick brown fox jumps over the lazy dog.'];

  const page = await loadFirstPage({ kind: 'english', lines });

  expect(listMarkTexts(page, 'model')).toEqual(['The quick brown fox jumps over the', 'lazy dog.']);
});

test('a word wider than the row is split', async () => {
  const page = await loadFirstPage({ kind: 'english', lines: ['m'.repeat(30)] });

  expect(listMarkTexts(page, 'model')).toHaveLength(2);
});
