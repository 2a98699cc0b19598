import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE, TOUCH_DEVICE } from './e2e/support/browser';

export default defineConfig({
  // The platform tests need Caddy and WebKit too.
  testDir: 'e2e',
  projects: [
    { name: 'app', testIgnore: 'platforms/**' },
    { name: 'platforms', testDir: 'e2e/platforms' },
  ],
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...TOUCH_DEVICE,
    viewport: PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
