import { getButton, startClock } from './support/app';
import { expect, test } from './support/test';

/** Longer than the time for which a new dialog ignores a tap outside it. */
const DOUBLE_TAP_DELAY_MS = 800;

test.beforeEach(async ({ page }) => {
  await startClock(page);
});

test('acceptance 12: a second check-in edits the note of the first', async ({ page }) => {
  await page.goto('/practice-log');
  await getButton(page, 'Check in today').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('First note');
  await getButton(page, 'Check in').click();

  await getButton(page, 'Edit check-in').click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('First note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Second note');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await expect(page.getByText('Second note')).toBeVisible();
  await expect(getButton(page, /checked in$/)).toHaveAccessibleName(
    'Monday, January 11, checked in',
  );
  await expect(page.getByRole('img', { name: '1-day streak' })).toBeVisible();
});

test('a tap outside the dialog keeps a typed note', async ({ page }) => {
  await page.goto('/practice-log');
  await getButton(page, 'Check in today').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Neat');
  await page.waitForTimeout(DOUBLE_TAP_DELAY_MS);

  await page.touchscreen.tap(5, 5);

  await expect(page.getByText('Your note is not saved yet.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Neat');
});

test('the calendar fits 320 points, with days 44 points tall', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/practice-log?seed=small');

  const sunday = getButton(page, 'Sunday, January 10, checked in');

  await expect(sunday).toBeInViewport({ ratio: 1 });
  expect(await sunday.boundingBox()).toMatchObject({ height: 44 });
});
