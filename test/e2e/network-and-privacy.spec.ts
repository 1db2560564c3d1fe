import { expect } from '@playwright/test';

import { createNewerPack } from '@/dev/fakes';
import { visitAllScreens } from '@/test/e2e/support/all-screens';
import { readStoredBytes } from '@/test/e2e/support/browser-storage';
import { test } from '@/test/e2e/support/fixtures';
import { createHousehold, saveResult } from '@/test/e2e/support/flows';
import { TEST_RULES_URL } from '@/test/support/browser';
import { PACK_2027 } from '@/test/support/builders';

function servePack(context, pack) {
  return context.route(TEST_RULES_URL, (route) =>
    route.fulfill({ json: pack, headers: { 'access-control-allow-origin': '*' } }),
  );
}

function recordExternalRequests(context, baseURL) {
  const requests = [];
  context.on('request', (request) => {
    if (!request.url().startsWith(`${baseURL}/`) || request.method() !== 'GET') requests.push(request);
  });
  return requests;
}

test("using every screen requests only the app's own files", async ({ app, context, baseURL }) => {
  test.slow();
  const requests = recordExternalRequests(context, baseURL);
  await visitAllScreens(app, async () => {});
  expect(requests.map((request) => request.url())).toEqual([]);
});

test('a double tap on the update check makes one GET with no user data', async ({
  app,
  context,
  baseURL,
}) => {
  const requests = recordExternalRequests(context, baseURL);
  await servePack(context, PACK_2027);
  await createHousehold(app, { label: '김치가게' });
  await app.launch('/settings');
  await app.getButton('update.check').dblclick();
  await expect(app.getText('Version 2027.1 is up to date')).toBeVisible();

  expect(requests.map((request) => [request.method(), request.url(), request.postData()])).toEqual([
    ['GET', TEST_RULES_URL, null],
  ]);
  const addedHeaders = Object.keys(requests[0].headers()).filter(
    (name) => !/^(accept|sec-|user-agent|origin|referer)/.test(name),
  );
  expect(addedHeaders).toEqual([]);
});

test.describe("after an update to a pack with only the handbook's car test", () => {
  test.beforeEach(async ({ app, context }) => {
    await servePack(context, createNewerPack(PACK_2027));
    await createHousehold(app, { vehicles: [{ cc: '1999', value: '400만', modelYear: '2015' }] });
    await saveResult(app);
    await app.launch('/settings');
    await app.pressButton('update.check');
    await expect(app.getText('Updated to version 2027.1.1')).toBeVisible();
  });

  test('earlier results show "Older standards", also after a restart', async ({ app, page }) => {
    await app.openTab('results');
    await expect(app.getText('Older standards')).toBeVisible();
    await page.reload();
    await expect(app.getText('Older standards')).toBeVisible();
  });

  test('no screen has a second reading', async ({ app, page }) => {
    for (const path of [
      '/results/current',
      '/households/overview',
      '/compare',
      '/what-if',
      '/visit/sheet',
      '/changes',
    ]) {
      await app.launch(path);
      await expect(app.getText('For reference only')).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expect(page.getByText(/car test|자동차 기준일 때/)).toHaveCount(0);
    }
  });
});

for (const [deletion, path, buttonKeys] of [
  ['deleting the household', '/households/overview', ['households.edit', 'editor.delete.label']],
  ['deleting all data', '/settings', ['settings.deleteAll']],
]) {
  test(`after ${deletion}, its label is nowhere in the stored bytes`, async ({ app, page }) => {
    const label = '지워질 가구 이름';
    await createHousehold(app, { label });
    await saveResult(app);
    expect((await readStoredBytes(page)).includes(label)).toBe(true);

    await app.launch(path);
    for (const key of [...buttonKeys, 'action.delete']) await app.pressButton(key);
    await expect(app.getText('See what you may get')).toBeVisible();
    expect((await readStoredBytes(page)).includes(label)).toBe(false);
  });
}
