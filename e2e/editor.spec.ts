import { unzipSync } from 'fflate';

import { listCellSizesMm, listTexts, readPdf } from '../test/read-pdf';
import { getButton, navigateBack, openTab, receiveDownload, selectOption } from './support/app';
import {
  exportPdf,
  getPreviewPage,
  readModelText,
  readPageCount,
  readPreviewCells,
  readPreviewMarks,
  saveSheet,
} from './support/editor';
import { expect, test } from './support/test';
import { openLessonInEditor } from './support/textbook';

const REDRAW_TIMEOUT_MS = 2000;

/** Reads the width and height fields of the IHDR chunk. */
function readPngSize(bytes) {
  return [Buffer.from(bytes).readUInt32BE(16), Buffer.from(bytes).readUInt32BE(20)];
}

/** At 20 mm, the lesson's 8 characters take two rows each and fill 2 pages. */
async function openTwoPageSheet(page) {
  await openLessonInEditor(page);
  await selectOption(page, 'L 20 mm');
  await expect(getButton(page, 'Next page')).toBeVisible();
}

test('acceptance 2: a saved sheet appears in the Library with the lesson title', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Choose a textbook').click();
  await selectOption(page, 'Grade 2');
  await getButton(page, /小蝌蚪找妈妈/).click();
  await getButton(page, 'Next').click();

  await saveSheet(page);
  await navigateBack(page, 3);
  await openTab(page, 'Library');

  await expect(page).toHaveURL(/\/library/);
  await expect(getButton(page, /^小蝌蚪找妈妈/)).toHaveCount(1);
});

test('acceptance 3: the preview redraws with the rice grid and Song', async ({ page }) => {
  await openLessonInEditor(page);

  await selectOption(page, 'Rice');
  await openTab(page, 'Typeface');
  await selectOption(page, 'Song');

  const preview = getPreviewPage(page);
  await expect(preview.getByTestId('model:两:song')).toBeVisible({ timeout: REDRAW_TIMEOUT_MS });
  const marks = await readPreviewMarks(page);
  const guides = marks.filter(({ role, text }) => role === 'guide' && text !== '');
  expect([...new Set(guides.map(({ text }) => text))]).toEqual(['rice']);
});

test('acceptance 4: of 8 cells, 1 is dark, 2-5 fade and 6-8 are blank', async ({ page }) => {
  await openLessonInEditor(page);
  await openTab(page, 'Tracing');

  await getButton(page, 'Decrease: Repeats per character').click({ clickCount: 4, delay: 30 });
  await selectOption(page, 'Graded');

  await expect(page.getByRole('group', { name: 'Repeats per character' })).toHaveText('8');
  await expect(page.getByRole('group', { name: 'Traced cells' })).toHaveText('4');
  const marks = await readPreviewMarks(page);
  const getCellNumber = ({ xMm }) => Math.floor(xMm / 15);
  const cells = (await readPreviewCells(page)).filter(({ text }) => text === '两');
  expect(cells.map((cell) => [getCellNumber(cell), cell.color])).toEqual([
    [1, '#1A1A1A'],
    [2, '#E16F65'],
    [3, '#E9968E'],
    [4, '#F1BDB8'],
    [5, '#F9E4E2'],
  ]);
  expect(getCellNumber(marks.find(({ role }) => role === 'unusedCell'))).toBe(9);
});

test('the PDF of a lesson is one A4 page of 15 mm cells', async ({ page }) => {
  await openLessonInEditor(page);

  const { fileName, bytes } = await exportPdf(page);

  const { pages } = await readPdf(bytes);
  expect(fileName).toBe('小蝌蚪找妈妈.pdf');
  expect(await readPageCount(page)).toBe(1);
  expect(pages.map(({ widthPt, heightPt }) => [widthPt, heightPt])).toEqual([[595.28, 841.89]]);
  expect(listCellSizesMm(pages[0])).toEqual([15]);
});

test('the PDF has the pages and the marks of the preview', async ({ page }) => {
  const describeMarks = (marks) => marks.map(({ role, text, color }) => `${role} ${text} ${color}`);
  await openTwoPageSheet(page);
  const firstPageMarks = await readPreviewMarks(page);
  await getButton(page, 'Next page').click();
  await expect.poll(() => readModelText(page)).toBe('那短孩成');
  const secondPageMarks = await readPreviewMarks(page);

  const { pages } = await readPdf((await exportPdf(page)).bytes);

  expect(await readPageCount(page)).toBe(2);
  expect(pages.map((pdfPage) => listTexts(pdfPage, 'model').join(''))).toEqual([
    '两条哪宽',
    '那短孩成',
  ]);
  expect(pages.map(({ marks }) => describeMarks(marks))).toEqual(
    [firstPageMarks, secondPageMarks].map(describeMarks),
  );
});

test.describe('at 3 pixels a point', () => {
  test.use({ deviceScaleFactor: 3 });

  test('all pages export as a ZIP of 2480 × 3508 px PNGs', async ({ page }) => {
    await openTwoPageSheet(page);
    await getButton(page, 'Export PNG').click();

    const { bytes } = await receiveDownload(page, () => getButton(page, 'All pages').click());

    const entries = Object.entries(unzipSync(bytes));
    expect(entries.map(([name, png]) => [name, ...readPngSize(png)])).toEqual([
      ['小蝌蚪找妈妈-1.png', 2480, 3508],
      ['小蝌蚪找妈妈-2.png', 2480, 3508],
    ]);
    expect(Buffer.compare(entries[0][1], entries[1][1])).not.toBe(0);
  });
});

test('a double tap in full screen zooms the page to 3 times its width', async ({ page }) => {
  await openLessonInEditor(page);
  await getPreviewPage(page).click();
  const fullScreenPage = getPreviewPage(page.getByRole('dialog'));

  await fullScreenPage.dblclick({ delay: 30 });

  await expect.poll(async () => (await fullScreenPage.boundingBox()).width).toBeCloseTo(1110);
});

test('the preview keeps its bounds on every tab of a 320 × 568 phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLessonInEditor(page);
  const initialBounds = await getPreviewPage(page).boundingBox();

  for (const tabName of ['Layout', 'Typeface', 'Tracing', 'Page']) {
    await openTab(page, tabName);
    expect(await getPreviewPage(page).boundingBox()).toEqual(initialBounds);
  }
  await expect(getPreviewPage(page)).toBeInViewport({ ratio: 1 });
});

test('a double tap on "Export PNG" leaves its dialog open', async ({ page }) => {
  await openTwoPageSheet(page);

  await getButton(page, 'Export PNG').dblclick();

  await expect(getButton(page, 'All pages')).toBeVisible();
});
