import { defineConfig } from '@playwright/test';

import { DEV_PORT, PRODUCTION_PORT, usesRunningServer } from './e2e/support/servers';
import { findChromiumPath } from './scripts/chromium/find-chromium-path';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './e2e/support/start-preview.ts',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
  ],
  use: {
    baseURL: `http://localhost:${usesRunningServer ? DEV_PORT : PRODUCTION_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${DEV_PORT}`,
    url: `http://localhost:${DEV_PORT}/status`,
    reuseExistingServer: usesRunningServer,
    timeout: 300_000,
    env: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
