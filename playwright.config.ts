import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './scripts/chromium/find-chromium-path';

const port = process.env.PREVIEW_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './e2e/support/build-preview-bundle.ts',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    // PREVIEW_PORT names a server that is already running.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
