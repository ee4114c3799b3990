import { chromium } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that Metro's first build does not count against a test's timeout. */
export default async function buildPreviewBundle(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto(baseURL);
  await page.getByRole('tablist').waitFor();
  await browser.close();
}
