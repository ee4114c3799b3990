import { chromium } from '@playwright/test';

import { exportPdf } from './editor';
import { BUNDLE_TIMEOUT_MS, DEV_PORT, PRODUCTION_PORT, usesRunningServer } from './servers';
import { DEFAULT_LESSON_ID, openLessonInEditor } from './textbook';
import { startProductionServer } from '../../scripts/preview/start-production-server';

/** Loads each split bundle once, so that Metro's builds do not count against a test's timeout. */
async function buildBundles({ baseURL, launchOptions, locale }) {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL, locale });
  page.setDefaultTimeout(BUNDLE_TIMEOUT_MS);
  await openLessonInEditor(page, DEFAULT_LESSON_ID, '?seed=small');
  await exportPdf(page);
  await browser.close();
}

export default async function startPreview(config) {
  if (usesRunningServer) return;
  const server = await startProductionServer(PRODUCTION_PORT, DEV_PORT);
  await buildBundles(config.projects[0].use);
  return () => server.close();
}
