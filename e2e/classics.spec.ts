import { getButton } from './support/app';
import { readModelText } from './support/editor';
import { expect, test } from './support/test';

test('the selected lines of a poem reach the preview', async ({ page }) => {
  await page.goto('/classics');
  await getButton(page, 'Tang poems, 45 poems').click();
  await page.getByRole('searchbox').filter({ visible: true }).fill('明月光');
  await getButton(page, '静夜思, 唐·李白').click();
  await page.getByRole('checkbox', { name: '疑是地上霜' }).click();

  await getButton(page, 'Next').click();

  expect(await readModelText(page)).toBe('床前明月光举头望明月低头思故乡');
});
