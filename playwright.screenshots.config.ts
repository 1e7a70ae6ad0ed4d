import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
});
