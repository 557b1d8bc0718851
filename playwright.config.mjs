import {defineConfig} from '@playwright/test';
import {launchOptions} from './scripts/browser/chromium.mjs';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/serve.mjs',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180000,
  expect: {timeout: 45000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 45000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
