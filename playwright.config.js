import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'jsconfig.json',
  fullyParallel: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
