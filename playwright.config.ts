import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/tools/loopback';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, launchOptions: chromiumOptions(), screenshot: 'only-on-failure' },
});
