import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/browser/buildPreview.ts',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 30_000 },
});
