import { getButton, openTab, receiveDownload, setFaults, startClock } from './support/app';
import { expect, test } from './support/test';
import { listTexts, readPdf } from '../test/read-pdf';

function getRow(page, title) {
  return getButton(page, new RegExp(`^${title}, `));
}

async function swipeRow(page, title, distance = 160) {
  await getRow(page, title).hover();
  const { x, y, width, height } = await getRow(page, title).boundingBox();
  const [startX, startY] = [x + width - 20, y + height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX - distance, startY, { steps: 8 });
  await page.mouse.up();
}

/** Loads the app again without `seed`, which would add the deleted sheet back. */
async function restartApp(page) {
  await page.goto('/library');
  await expect(getRow(page, '我是什么')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await startClock(page);
  await page.goto('/library?seed=small');
});

test('acceptance 9: three sheets export as one PDF in the selected order', async ({ page }) => {
  await getButton(page, 'Select').click();
  for (const title of ['我是什么', '寒假摘抄', '小蝌蚪找妈妈']) {
    await page.getByRole('checkbox', { name: title }).click();
  }

  const { bytes } = await receiveDownload(page, () => getButton(page, 'Export as one PDF').click());

  const { pages } = await readPdf(bytes);
  expect(pages.map((pdfPage) => listTexts(pdfPage, 'title').join(''))).toEqual([
    '我是什么',
    ...Array(24).fill('寒假摘抄'),
    '小蝌蚪找妈妈',
  ]);
  await expect(page.getByText('26 pages')).toBeVisible();
});

test('acceptance 11: a swiped sheet stays deleted, and its check-in remains', async ({ page }) => {
  await swipeRow(page, '小蝌蚪找妈妈');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.waitForTimeout(6000);
  expect(await getButton(page, 'Undo').count()).toBe(0);

  await restartApp(page);

  await expect(getRow(page, '小蝌蚪找妈妈')).toHaveCount(0);
  await openTab(page, 'Practice log');
  await expect(page.getByRole('img', { name: '6-day streak' })).toBeVisible();
  await getButton(page, 'Sunday, January 10, checked in').click();
  await expect(page.getByText('No linked sheet')).toBeVisible();
});

test('a deletion survives a restart during the undo period', async ({ page }) => {
  await swipeRow(page, '小蝌蚪找妈妈');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await restartApp(page);

  await expect(getRow(page, '小蝌蚪找妈妈')).toHaveCount(0);
});

test('undo returns a swiped row to the screen', async ({ page }) => {
  await swipeRow(page, '小蝌蚪找妈妈');

  await getButton(page, 'Undo').click();

  await expect(getRow(page, '小蝌蚪找妈妈')).toBeInViewport({ ratio: 1 });
});

test('a short swipe neither deletes nor opens the sheet', async ({ page }) => {
  await swipeRow(page, '小蝌蚪找妈妈', 50);

  await expect(getRow(page, '小蝌蚪找妈妈')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL(/\/library/);
});

test('a swiped row returns if its deletion fails', async ({ page }) => {
  await getRow(page, '小蝌蚪找妈妈').waitFor();
  await setFaults(page, ['userWrite']);

  await swipeRow(page, '小蝌蚪找妈妈');

  await expect(page.getByRole('alert')).toContainText('Could not delete “小蝌蚪找妈妈”');
  await expect(getRow(page, '小蝌蚪找妈妈')).toBeInViewport({ ratio: 1 });
});
