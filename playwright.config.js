import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, getLaunchOptions } from './scripts/preview/browser.js';

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  use: { ...CONTEXT_OPTIONS, launchOptions: getLaunchOptions() },
});
