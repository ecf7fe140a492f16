import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/support/findChromium';

/** Not the port of `npm run dev`, so that both can run at once. */
const port = Number(process.env.TEST_PORT ?? 8181);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 1280, height: 720 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    // The server answers before it has bundled anything, so the first visit gets minutes.
    { name: 'build', testMatch: 'support/build.setup.ts', timeout: 300_000, use: { actionTimeout: 0 } },
    { name: 'chromium', testMatch: '*.spec.ts', dependencies: ['build'] },
    { name: 'screenshots', testMatch: 'screenshots.ts', timeout: 180_000, dependencies: ['build'] },
  ],
  // The development build, so that React's warnings fail a test. With CI set it doesn't reload when a file is saved.
  webServer: { command: `npm run dev -- --port ${port}`, url: baseURL, env: { BROWSER: 'none', CI: '1' }, timeout: 120_000 },
});
