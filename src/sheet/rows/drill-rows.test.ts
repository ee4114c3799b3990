import {
  buildText,
  defineSheet,
  formatCellRows,
  getMarkBounds,
  listMarks,
  listMarkTexts,
  loadAllPages,
  loadFirstPage,
} from '../../../test/sheet-pages';

const YONG = buildText('永', 'yǒng');

test.each([
  { layout: { repeats: 8, fadeCount: 4 }, expected: '永永永永永___' },
  { layout: { repeats: 3, fadeCount: 3 }, expected: '永永永' },
  { layout: { repeats: 4, fadeCount: 0 }, expected: '永___' },
  { layout: { repeats: 1, fadeCount: 1 }, expected: '永' },
])('$layout gives the cells $expected', async ({ layout, expected }) => {
  const page = await loadFirstPage(YONG, layout);

  expect(formatCellRows(page)[0]).toBe(expected);
});

test.each([
  { layout: { traceMode: 'graded' }, expected: ['#E16F65', '#E9968E', '#F1BDB8', '#F9E4E2'] },
  { layout: { traceMode: 'solid', fadeCount: 2 }, expected: ['#F4C8C4', '#F4C8C4'] },
  { layout: { traceMode: 'solid', fadeCount: 1, gridColor: 'gray' }, expected: ['#D1D1D1'] },
])('$layout traces in $expected', async ({ layout, expected }) => {
  const page = await loadFirstPage(YONG, layout);

  expect(listMarks(page, 'trace').map((mark) => mark.color)).toEqual(expected);
});

test('an outline copy is a stroke under a white fill, and both are under the grid', async () => {
  const page = await loadFirstPage(YONG, { traceMode: 'outline', fadeCount: 1 });

  expect(page.marks.slice(0, 3)).toMatchObject([
    { role: 'trace', pen: { widthMm: 0.34 } },
    { role: 'traceInterior', color: '#FFFFFF' },
    { role: 'guide' },
  ]);
});

test('faint boxes complete the row after the last repeat', async () => {
  const page = await loadFirstPage(YONG, { repeats: 8 });

  expect(listMarks(page, 'unusedCell').map(getMarkBounds)).toEqual([
    { left: 135, top: 44.5, right: 195, bottom: 59.5 },
  ]);
});

test('repeats beyond the row wrap onto a second row', async () => {
  const page = await loadFirstPage(YONG, { cellSizeMm: 20, fadeCount: 10 });

  expect(formatCellRows(page).slice(0, 2)).toEqual(['永永永永永永永永永', '永永_']);
});

test('the rows of a character stay on one page', async () => {
  const pages = await loadAllPages(defineSheet(buildText('一二三四五'), { cellSizeMm: 20 }));

  expect(pages.map((page) => page.text)).toEqual(['一 二 三 四', '五']);
});

test('empty rows complete the last page', async () => {
  const page = await loadFirstPage(YONG);

  expect(formatCellRows(page).slice(1)).toEqual(Array(9).fill('____________'));
});

test('whitespace and punctuation take no row, and repeated characters are kept', async () => {
  const page = await loadFirstPage(buildText('妈妈， 好\n！'), { showPunctuation: true });

  expect(listMarkTexts(page, 'model')).toEqual(['妈', '妈', '好']);
});

test('readings stay with their characters after a surrogate pair', async () => {
  const page = await loadFirstPage(buildText('𬨎，测试', 'yóu cè shì'));

  expect(listMarkTexts(page, 'pinyin', 'model')).toEqual(['yóu', '𬨎', 'cè', '测', 'shì', '试']);
});

test('a wide syllable is compressed to its cell and keeps its height', async () => {
  const page = await loadFirstPage(buildText('装一', 'zhuāng yī'));

  const [wide, narrow] = listMarks(page, 'pinyin');
  expect(getMarkBounds(wide).right).toBeLessThan(30);
  expect(wide.scaleY).toBe(narrow.scaleY);
});

test('stroke steps are cumulative, with the newest stroke in red', async () => {
  const page = await loadFirstPage(YONG);

  const steps = listMarks(page, 'previousStrokes', 'newestStrokes');
  expect(steps.map(({ shapes, color }) => [shapes.length, color])).toEqual([
    [10, '#333333'],
    [5, '#D9483B'],
  ]);
});

test('the 24 steps of 矗 shrink to end before the words', async () => {
  const words = [{ text: '矗立', readings: ['chù', 'lì'] }];

  const page = await loadFirstPage(buildText('矗', 'chù', { words }));

  const [steps, label] = listMarks(page, 'newestStrokes', 'words');
  expect(steps.shapes).toHaveLength(24);
  expect(getMarkBounds(steps).right).toBeLessThan(getMarkBounds(label).left);
});

test('a character without stroke data has no steps', async () => {
  const page = await loadFirstPage(buildText('〇', 'líng'));

  expect(listMarkTexts(page, 'model', 'newestStrokes')).toEqual(['〇']);
});

test('stroke steps are drawn for a sheet in another typeface', async () => {
  const page = await loadFirstPage(YONG, { fontFamily: 'song' });

  expect(listMarks(page, 'newestStrokes', 'model')).toMatchObject([
    { role: 'newestStrokes' },
    { fontFamily: 'song' },
  ]);
});

test('the strip shows at most two words that contain the character', async () => {
  const words = ['天空', '太阳', '天', '冬天', '今天'].map((text) => ({ text, readings: [] }));

  const page = await loadFirstPage(buildText('天', 'tiān', { words }));

  expect(listMarkTexts(page, 'words')).toEqual(['天空、冬天']);
});

test('there is no strip without pinyin and stroke order', async () => {
  const page = await loadFirstPage(YONG, { showPinyin: false, showStrokeOrder: false });

  expect(getMarkBounds(listMarks(page, 'border')[0])).toMatchObject({ top: 37, bottom: 52 });
});

test('the blank grid has no line', async () => {
  const page = await loadFirstPage(YONG, { gridType: 'blank', repeats: 3 });

  expect(listMarks(page, 'border', 'guide', 'ruling', 'unusedCell')).toEqual([]);
});
