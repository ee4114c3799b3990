import { getButton, openTab, selectOption } from './support/app';
import { expect, test } from './support/test';

async function selectStoredOption(page, name) {
  await selectOption(page, name);
  await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
}

test('changed defaults survive a restart and reach a new sheet', async ({ page }) => {
  await page.goto('/settings');
  await selectStoredOption(page, 'Rice');
  await selectStoredOption(page, 'Song');

  await page.goto('/free-text');
  await page.getByLabel('Text to practise').fill('永');
  await getButton(page, 'Next').click();

  await expect(page.getByTestId('model:永:song').first()).toBeVisible();
  await expect(page.getByTestId('guide:rice').first()).toBeAttached();
});

test('a language override applies at once and survives a restart', async ({ page }) => {
  await page.goto('/settings');

  await selectStoredOption(page, '简体中文');
  await expect(page.getByRole('tab', { name: '设置' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: '设置' })).toBeVisible();
});

test('Clear all data empties a library that is already open', async ({ page }) => {
  const emptyMessage = page.getByText('No sheets yet — make one from Home.');
  await page.goto('/library?seed=small');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(emptyMessage).toBeHidden();
  await openTab(page, 'Settings');

  await getButton(page, 'Clear all data').click();
  await getButton(page, 'Delete everything').click();
  await expect(page.getByText('All data cleared')).toBeVisible();
  await openTab(page, 'Library');

  await expect(emptyMessage).toBeVisible();
});

test('About shows the version and leads to the full licence texts', async ({ page }) => {
  await page.goto('/about');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();

  await getButton(page, 'Licences').click();
  await getButton(page, /^Noto Serif SC/).click();

  await expect(page.getByText(/OTHER DEALINGS IN THE FONT SOFTWARE\.$/)).toBeVisible();
});
