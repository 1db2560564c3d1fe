import { spawn } from 'node:child_process';

import { expect } from '@playwright/test';

import { test } from '@/test/e2e/support/fixtures';
import { VIEWPORT } from '@/test/support/browser';

const PORT = 4175;
const STARTUP_TIMEOUT_MS = 400_000;

let server;

test.use({ baseURL: `http://localhost:${PORT}` });
test.describe.configure({ mode: 'serial', timeout: STARTUP_TIMEOUT_MS });

test.beforeAll(() => {
  server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], { detached: true, stdio: 'ignore' });
});

test.afterAll(() => process.kill(-server.pid));

test.beforeEach(async ({ app }) => {
  await expect(async () => {
    await app.launch();
    await expect(app.getButton('households.create')).toBeVisible();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
});

test('the dev toolbar lies under the app and covers nothing', async ({ page }) => {
  const tabBar = await page.getByRole('tablist').boundingBox();
  const toolbar = await page.getByRole('button', { name: 'Dev tools' }).boundingBox();
  expect(tabBar.width).toBe(VIEWPORT.width);
  expect(toolbar.y).toBeGreaterThanOrEqual(tabBar.y + tabBar.height);
});

test('the dev toolbar loads sample households', async ({ app }) => {
  await app.pressNamedButton('Dev tools');
  await app.pressNamedButton('Load 5 sample households');
  await expect(app.getText('Show all 5 households')).toBeVisible();
});
