import { expect } from '@playwright/test';

import { getButton, receiveDownload } from './app';

/** The page that the Layout editor shows. Its label is `Page 1 of 3: ` and the page's text. */
export function getPreviewPage(page) {
  return page.getByRole('img', { name: /^Page \d+ of \d+:/ });
}

/** Resolves to the page count that the Layout editor shows. */
export async function readPageCount(page) {
  const text = await page.getByRole('status', { name: /^Page \d+ of \d+$/ }).innerText();
  return Number(text.split('/')[1]);
}

/**
 * Resolves to the marks of the previewed page in painting order, such as
 * `{ role: 'model', text: '两', fontFamily: 'kai', color: '#1A1A1A', xMm: 16.05, yMm: 44 }`.
 */
export async function readPreviewMarks(page) {
  await expect(page.locator('[aria-busy=false]').filter({ has: getPreviewPage(page) })).toHaveCount(
    1,
  );
  return getPreviewPage(page)
    .locator('path')
    .evaluateAll((paths) =>
      paths.map((path) => {
        const [role, text = '', fontFamily] = path.dataset.testid.split(':');
        const { e: xMm, f: yMm } = path.transform.baseVal.consolidate().matrix;
        const color = path.getAttribute('stroke') ?? path.getAttribute('fill');
        return { role, text, fontFamily, color, xMm, yMm };
      }),
    );
}

/** Resolves to the model and traced marks of the previewed page, in reading order. */
export async function readPreviewCells(page) {
  const marks = await readPreviewMarks(page);
  return marks.filter(({ role }) => role === 'model' || role === 'trace');
}

/** Resolves to the text of the model cells of the previewed page, such as `两条哪`. */
export async function readModelText(page) {
  const cells = await readPreviewCells(page);
  return cells.flatMap(({ role, text }) => (role === 'model' ? text : [])).join('');
}

export async function saveSheet(page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved to Library')).toBeVisible();
}

/** Resolves to the `fileName` and `bytes` of the exported PDF. */
export function exportPdf(page) {
  return receiveDownload(page, () => getButton(page, 'Export PDF').click());
}
