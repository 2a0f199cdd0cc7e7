import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE, TABLET} from './test/browser/support/chromium';

const port = process.env.KANBAI_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    launchOptions: launchOptions(),
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'phone', use: PHONE},
    {name: 'tablet', use: TABLET, grep: /@tablet/},
  ],
  webServer: {
    command: `npm run preview -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: Boolean(process.env.KANBAI_PORT),
    timeout: 300_000,
  },
});
