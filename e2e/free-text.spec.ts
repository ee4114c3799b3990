import { getButton } from './support/app';
import { readModelText, readPageCount } from './support/editor';
import { expect, test } from './support/test';

test('typed text reaches the preview without its symbols', async ({ page }) => {
  await page.goto('/free-text');
  await page.getByRole('textbox').fill('春天😀来了！');

  await getButton(page, 'Next').click();

  expect(await readModelText(page)).toBe('春天来了');
});

test('text past the page limit opens as a passage with the page count shown', async ({ page }) => {
  await page.goto('/free-text');
  await page.getByRole('textbox').fill('春眠不觉晓处处闻啼鸟'.repeat(200));
  await getButton(page, 'Use passage').click();
  await expect(page.getByText('42 pages')).toBeVisible();

  await getButton(page, 'Next').click();

  expect(await readPageCount(page)).toBe(42);
});

test('the field and Next stay visible in the space above a keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await page.goto('/free-text');

  await page.getByRole('textbox').fill('春天来了😀\n'.repeat(40));

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
});
