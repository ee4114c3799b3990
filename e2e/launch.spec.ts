import { getButton, setFaults } from './support/app';
import { exportPdf } from './support/editor';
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

/** Runs in the page. It wraps `__d`, Metro's module definition, to flag the PDF library's evaluation. */
function trackPdfLibrary() {
  let defineModule;
  globalThis.isPdfLibraryEvaluated = false;
  const trackFactory =
    (factory) =>
    (...parameters) => {
      if (String(factory).includes('pdf-lib (https:')) globalThis.isPdfLibraryEvaluated = true;
      return factory(...parameters);
    };
  Object.defineProperty(globalThis, '__d', {
    set: (define) => (defineModule = define),
    get:
      () =>
      (factory, ...rest) =>
        defineModule(trackFactory(factory), ...rest),
  });
}

test('the PDF library is evaluated at the first export, and not for Home', async ({ page }) => {
  await page.addInitScript(trackPdfLibrary);
  await page.goto('/?seed=small');
  await getButton(page, /^我是什么/).waitFor();
  expect(await page.evaluate('isPdfLibraryEvaluated')).toBe(false);

  await getButton(page, /^我是什么/).click();
  await exportPdf(page);

  expect(await page.evaluate('isPdfLibraryEvaluated')).toBe(true);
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
