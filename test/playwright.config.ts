import { defineConfig } from '@playwright/test';
import { CHROMIUM } from 'dev/scripts/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: '.output/results',
  globalSetup: './support/buildWeb.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 412, height: 915 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
