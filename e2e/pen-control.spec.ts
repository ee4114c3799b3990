import { getButton } from './support/app';
import { exportPdf } from './support/editor';
import { expect, test } from './support/test';
import { listTexts, readPdf } from '../test/read-pdf';

test('acceptance 5: the spiral with 3 rows exports 3 spiral rows on blank ruling', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Pen control').click();
  await page.getByRole('checkbox', { name: 'Spirals' }).click();
  await expect(page.getByRole('group', { name: 'Rows per pattern' })).toHaveText('3');
  await getButton(page, 'Next').click();

  const { pages } = await readPdf((await exportPdf(page)).bytes);

  expect(pages).toHaveLength(1);
  expect(listTexts(pages[0], 'model')).toEqual(['spiral', 'spiral', 'spiral']);
  const tracedRows = pages[0].marks.filter(({ role }) => role === 'trace');
  expect(tracedRows.map(({ subpaths }) => subpaths.length)).toEqual([11, 11, 11]);
  expect(pages[0].marks.filter(({ role }) => /border|guide|ruling|Cell/.test(role))).toEqual([]);
});
