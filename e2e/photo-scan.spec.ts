import { getButton } from './support/app';
import { expect, test } from './support/test';

test('acceptance 8: a denied permission is explained, and Free text still works', async ({
  page,
}) => {
  await page.goto('/photo-scan?faults=permissionDenied');
  await expect(page.getByText('Camera and photo access are off')).toBeVisible();
  await expect(getButton(page, 'Open system settings')).toBeVisible();

  await getButton(page, 'Type the text instead').click();
  await page.getByLabel('Text to practise').fill('永');
  await getButton(page, 'Next').click();

  await expect(page.getByTestId('model:永:kai').first()).toBeVisible();
});

test('the corrected text of a photo reaches the preview', async ({ page }) => {
  await page.goto('/photo-scan');
  await getButton(page, 'Choose from photos').click();
  await getButton(page, 'Read text').click();
  const textField = page.getByLabel('Text from the photo');
  await expect(textField).toHaveValue(/^春眠不觉晓，\n处处闻啼鸟。/);

  await textField.fill('春眠不觉晓永');
  await getButton(page, 'Next').click();
  await expect(page.getByLabel('Text to practise')).toHaveValue('春眠不觉晓永');
  await getButton(page, 'Next').click();

  await expect(page.getByTestId('model:永:kai').first()).toBeVisible();
});

test('a corner of the crop region stays where it is dropped', async ({ page }) => {
  await page.goto('/photo-scan');
  await getButton(page, 'Take a photo').click();
  const handle = page.getByTestId('crop-handle:top-left');
  await handle.hover();
  const start = await handle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(start.x + start.width / 2 + 60, start.y + start.height / 2 + 90, {
    steps: 30,
  });
  await page.mouse.up();

  await expect(getButton(page, 'Reset')).toBeVisible();
  const end = await handle.boundingBox();
  expect(end.x - start.x).toBeCloseTo(60, -1);
  expect(end.y - start.y).toBeCloseTo(90, -1);
});
