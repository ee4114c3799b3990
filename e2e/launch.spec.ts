import { getButton, setFaults } from './support/app';
import { BUNDLE_TIMEOUT_MS, DEV_PORT } from './support/servers';
import { expect, test } from './support/test';

test('npm run dev serves the app from the dev entry alone', async ({ page }) => {
  test.setTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto(`http://localhost:${DEV_PORT}`);
  await page.getByRole('tablist').waitFor({ timeout: BUNDLE_TIMEOUT_MS });

  const scriptPaths = await page
    .locator('script[src]')
    .evaluateAll((scripts) => scripts.map((script) => new URL(script.src).pathname));

  expect(scriptPaths).toEqual(['/dev/index.bundle']);
});

test('Home opens without the PDF library', async ({ page }) => {
  const scriptBodies = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scriptBodies.push(response.text());
  });
  await page.goto('/');
  await getButton(page, 'Choose a textbook').waitFor();

  const source = (await Promise.all(scriptBodies)).join('');

  expect(source.includes('Choose a textbook')).toBe(true);
  expect(source.includes('github.com/Hopding/pdf-lib')).toBe(false);
});

for (const fault of ['contentOpen', 'userOpen']) {
  test(`a retry after a ${fault} failure opens Home`, async ({ page }) => {
    await page.goto(`/?faults=${fault}`);
    await expect(page.getByText('Could not open your data')).toBeVisible();
    await setFaults(page, []);

    await getButton(page, 'Try again').click();

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
}

test('an unknown route leads back to Home', async ({ page }) => {
  await page.goto('/no-such-route');

  await getButton(page, 'Go to Home').click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test.describe('on a Chinese device', () => {
  test.use({ locale: 'zh-CN' });

  test('the tabs are in Chinese', async ({ page }) => {
    await page.goto('/');

    await expect(page.getByRole('tab')).toHaveText(['首页', '字帖库', '练习记录', '设置']);
  });
});
