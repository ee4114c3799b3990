import { getButton, receiveDownload } from '../support/app';

/** Exports a unit, which moves the current lesson past it, and loads Home. */
async function openHomeAfterUnit(page, t, unitSearch) {
  await page.goto(`/textbook/unit?${unitSearch}`);
  await receiveDownload(page, () => getButton(page, t('textbook:unit.exportPdf')).click());
  await getButton(page, t('back')).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

export default {
  'fresh-install': async (page, t) => {
    await page.goto('/');
    await page.getByText(t('home:recent.empty')).waitFor();
  },
  'next-lesson': async (page, t) => {
    await openHomeAfterUnit(page, t, 'grade=2&semester=1&unit=1&seed=small');
    await getButton(page, t('home:textbook.makeSheet')).waitFor();
  },
  'long-lesson': async (page, t) => {
    await openHomeAfterUnit(page, t, 'grade=6&semester=2&unit=1');
    await getButton(page, t('home:textbook.makeSheet')).waitFor();
  },
  'volume-finished': async (page, t) => {
    await openHomeAfterUnit(page, t, 'grade=2&semester=1&unit=8');
    await page.getByText(t('home:textbook.finished.message')).waitFor();
  },
};
