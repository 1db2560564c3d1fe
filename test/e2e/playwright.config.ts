import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, TEST_RULES_URL, VIEWPORT } from '@/test/support/browser';

const PORT = 4173;

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: VIEWPORT,
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: {
    cwd: '../..',
    command: `npm run -s expo -- export --platform web --output-dir dist/e2e && npx sirv dist/e2e --single --quiet --host 127.0.0.1 --port ${PORT}`,
    env: { EXPO_PUBLIC_RULES_URL: TEST_RULES_URL },
    url: `http://127.0.0.1:${PORT}`,
    timeout: 600_000,
  },
});
