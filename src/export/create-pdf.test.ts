import fc from 'fast-check';

import { createPdf } from './create-pdf';
import { listCellSizesMm, listTexts, readPdf } from '../../test/read-pdf';
import { sheetArbitrary } from '../../test/sheet-arbitraries';
import { buildText, defineSheet, getContentDatabase, loadAllPages } from '../../test/sheet-pages';

const YONG = defineSheet(buildText('永', 'yǒng'));

async function exportPdf(sheets, title = '练习') {
  const { bytes } = await createPdf(await getContentDatabase(), sheets, { title });
  return readPdf(bytes);
}

test('a one-page sheet is one A4 page that printers do not scale', async () => {
  const pdf = await exportPdf([YONG]);

  expect(pdf).toMatchObject({
    printScaling: 'None',
    pages: [{ widthPt: 595.28, heightPt: 841.89 }],
  });
});

test.each([12, 15, 20])('cells measure %d mm', async (cellSizeMm) => {
  const { pages } = await exportPdf([defineSheet(YONG.content, { cellSizeMm })]);

  expect(listCellSizesMm(pages[0])).toEqual([cellSizeMm]);
});

test('three spiral rows have no grid line', async () => {
  const sheet = defineSheet({ kind: 'penControl', patternIds: ['spiral'], rowsPerPattern: 3 });

  const [page] = (await exportPdf([sheet])).pages;

  expect(listTexts(page, 'model')).toEqual(['spiral', 'spiral', 'spiral']);
  expect([...listTexts(page, 'border'), ...listTexts(page, 'guide')]).toEqual([]);
});

test('a batch keeps the order of its sheets and the paper of each', async () => {
  const sheets = [defineSheet(buildText('一二三四五六七八九十百'), { paper: 'Letter' }), YONG];

  const { pages } = await exportPdf(sheets);

  expect(
    pages.map((page) => [page.widthPt, page.heightPt, listTexts(page, 'model').join('')]),
  ).toEqual([
    [612, 792, '一二三四五六七八九'],
    [612, 792, '十百'],
    [595.28, 841.89, '永'],
  ]);
});

test('a batch may exceed 60 pages in total', async () => {
  const sheet = defineSheet(buildText('一'.repeat(310)));

  const result = await createPdf(await getContentDatabase(), [sheet, sheet], { title: '' });

  expect(result).toMatchObject({ status: 'ok', pageCount: 62 });
});

test('a sheet past the page limit is refused before any page is written', async () => {
  const onProgress = jest.fn();
  const sheets = [YONG, defineSheet(buildText('一'.repeat(601)))];

  const result = await createPdf(await getContentDatabase(), sheets, { title: '', onProgress });

  expect(result).toEqual({ status: 'tooManyPages', sheetIndex: 1 });
  expect(onProgress).not.toHaveBeenCalled();
});

test('progress is reported after each page', async () => {
  const onProgress = jest.fn();

  await createPdf(await getContentDatabase(), [YONG, YONG], { title: '', onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedPageCount: 1, pageCount: 2 },
    { completedPageCount: 2, pageCount: 2 },
  ]);
});

test.each(['a/b: <c> 100% "x" (1)\\', '字帖 😀 )>> endobj', '永'.repeat(200)])(
  'the title %s stays text',
  async (title) => {
    const pdf = await exportPdf([{ ...YONG, title }], title);

    expect(pdf.title).toBe(title);
  },
);

test('any sheet exports the pages and marks of its preview', async () => {
  const describePage = ({ marks }) =>
    marks.map(({ role, text, color }) => role + text + color).join();
  const property = fc.asyncProperty(sheetArbitrary, async (sheet) => {
    const { pages } = await exportPdf([sheet]);

    expect(pages.map(describePage)).toEqual((await loadAllPages(sheet)).map(describePage));
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});
