import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/prepare.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: '75%',
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  projects: [
    { name: 'server', testMatch: ['domain/**/*.spec.ts', 'server/**/*.spec.ts', 'dev/*.spec.ts'] },
    { name: 'web build', testMatch: 'support/buildWeb.ts' },
    {
      name: 'browser',
      testMatch: ['acceptance/**/*.spec.ts', 'browser/**/*.spec.ts'],
      dependencies: ['web build'],
      use: {
        launchOptions: chromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        timezoneId: 'Europe/Amsterdam',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
      },
    },
  ],
});
