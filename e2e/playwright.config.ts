import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const EXPORT_URL = 'http://localhost:8097';
/** Set to a running Metro server to test without exporting first. */
const previewUrl = process.env.PREVIEW_URL;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? EXPORT_URL,
    launchOptions: { executablePath: chromiumPath },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screenshots-390', testDir: './screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-320',
      testDir: './screenshots',
      use: { viewport: { width: 320, height: 690 } },
    },
    { name: 'screenshots-large-text', testDir: './screenshots', use: { textScale: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx expo serve --port ${new URL(EXPORT_URL).port}`,
        cwd: '../dev',
        url: EXPORT_URL,
      },
});
