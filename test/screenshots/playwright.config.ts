import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  globalSetup: '../browser/buildPreview.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
});
