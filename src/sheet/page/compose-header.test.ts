import {
  buildText,
  defineSheet,
  getMarkBounds,
  listMarks,
  listMarkTexts,
  loadAllPages,
  loadFirstPage,
} from '../../../test/sheet-pages';

const CONTENT = buildText('永', 'yǒng');

test('the header has the title and three labelled blanks', async () => {
  const page = await loadFirstPage(CONTENT, {}, '静夜思');

  expect(listMarkTexts(page, 'title', 'label')).toEqual([
    '静夜思',
    '姓名',
    '',
    '班级',
    '',
    '日期',
    '',
  ]);
});

test('without the title and the blanks the rows start at the top margin', async () => {
  const page = await loadFirstPage(CONTENT, { showTitle: false, showDate: false });

  expect(listMarks(page, 'title', 'label')).toEqual([]);
  expect(getMarkBounds(listMarks(page, 'border')[0]).top).toBe(15);
});

test.each([
  { title: '第1课 Unit', expected: ['第课', '1 Unit'] },
  { title: '😀 good 👍🏽 job', expected: ['good job'] },
  { title: 'a/b: <c> 100% "x" (1)\\', expected: ['a/b: <c> 100% "x" (1)\\'] },
  { title: '😀', expected: [] },
])('the title $title prints $expected', async ({ title, expected }) => {
  expect(listMarkTexts(await loadFirstPage(CONTENT, {}, title), 'title')).toEqual(expected);
});

test('a title of 200 characters is fitted on three lines', async () => {
  const page = await loadFirstPage(CONTENT, {}, '永'.repeat(200));

  expect(listMarkTexts(page, 'title').map((line) => line.length)).toEqual([73, 73, 54]);
});

test('the footer numbers the pages', async () => {
  const pages = await loadAllPages(defineSheet(buildText('一'.repeat(21))));

  expect(pages.flatMap((page) => listMarkTexts(page, 'pageNumber'))).toEqual([
    '1 / 3',
    '2 / 3',
    '3 / 3',
  ]);
});
