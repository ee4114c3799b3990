import { getButton, selectOption } from './support/app';
import { getPreviewPage } from './support/editor';
import { expect, test } from './support/test';

test('pinyin with tone numbers reaches the preview with tone marks', async ({ page }) => {
  await page.goto('/alphanumeric');
  await page.getByRole('textbox').pressSequentially('nv3 hai2');
  await expect(page.getByRole('img', { name: 'Preview: nǚ hái' })).toBeVisible();

  await getButton(page, 'Next').click();

  await expect(getPreviewPage(page)).toHaveAccessibleName('Page 1 of 1: nǚ hái');
});

test('a generated set of sums offers new problems in the editor', async ({ page }) => {
  await page.goto('/alphanumeric');
  await selectOption(page, 'Numbers');
  await selectOption(page, 'Times tables');

  await getButton(page, 'Next').click();

  await expect(getButton(page, 'New problems')).toBeVisible();
});
