import { chromium } from '@playwright/test';

import { BUNDLE_TIMEOUT_MS, DEV_PORT, PRODUCTION_PORT, usesRunningServer } from './servers';
import { startProductionServer } from '../../scripts/preview/start-production-server';

/** Loads each bundle once, so that Metro's builds do not count against a test's timeout. */
async function buildBundles({ baseURL, launchOptions, locale }) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL, locale });
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await page.goto('/?seed=small');
  await page.getByRole('tablist').waitFor();
  await browser.close();
}

export default async function startPreview(config) {
  if (usesRunningServer) return;
  const server = await startProductionServer(PRODUCTION_PORT, DEV_PORT);
  await buildBundles(config.projects[0].use);
  return () => server.close();
}
