import { expect } from '@playwright/test';

import { installDatabaseFile, readDatabaseFile } from '@/test/e2e/support/browser-storage';
import { test } from '@/test/e2e/support/fixtures';
import { createHousehold } from '@/test/e2e/support/flows';
import { buildDatabaseFile, insertProfile, readDatabaseFixture } from '@/test/support/test-storage';

test.describe('with the released database', () => {
  test.beforeEach(({ app }) => installDatabaseFile(app, readDatabaseFixture(1)));

  test('a stale result keeps its figures and can be recalculated', async ({ app }) => {
    await app.launch('/results');
    await app.pressNamedButton('Stale, Older standards');
    await expect(app.getText('Threshold ₩1,714,892')).toBeVisible();
    await app.pressButton('saved.recalculate');
    await expect(app.getText('Threshold ₩1,829,789')).toBeVisible();
  });

  test('a tick survives a restart', async ({ app, page }) => {
    await app.openTool('checklist');
    await page.getByRole('checkbox', { name: 'ID card' }).click();
    await app.pressButton('action.leaveScreen');
    await expect(app.getText('Documents 2/12')).toBeVisible();
    await app.launch('/checklist');
    await expect(app.getText('Ready: 2/12')).toBeVisible();
  });

  test('the ticks can be reset', async ({ app }) => {
    await app.launch('/checklist');
    await app.pressButton('checklist.reset');
    await app.pressButton('action.reset');
    await expect(app.getText('Ready: 0/12')).toBeVisible();
  });

  test('a rejection case reopens, and its edited appeal is kept', async ({ app }) => {
    await app.launch('/households/overview');
    await app.pressNamedButton('89 days left to appeal');
    await app.pressButton('appeal.openDraft');
    await expect(app.getInput('appeal.text')).toHaveValue('직접 고친 글 <b>&"');
    await app.fillInput('appeal.text', '다시 고친 글');
    await app.pressButton('action.leaveScreen');
    await app.pressButton('appeal.openDraft');
    await expect(app.getInput('appeal.text')).toHaveValue('다시 고친 글');
    await app.page.reload();
    await expect(app.getInput('appeal.text')).toHaveValue('다시 고친 글');
  });

  test('every result screen shows the disclaimer after it was dismissed on Home', async ({ app }) => {
    const disclaimer = app.getText('not affiliated with the government');
    await app.launch();
    await app.pressButton('disclaimer.dismiss');
    await app.launch();
    await expect(disclaimer).toBeHidden();
    for (const path of [
      '/results/current',
      '/compare',
      '/obligation',
      '/checklist',
      '/what-if',
      '/visit/sheet',
      '/households/overview',
    ]) {
      await app.launch(path);
      await expect(disclaimer).toBeVisible();
    }
    await app.pressNamedButton('days left to appeal');
    await expect(app.getText('Likely causes')).toBeVisible();
    await expect(disclaimer).toBeVisible();
  });
});

test('a database from a newer app is left byte for byte', async ({ app, page }) => {
  const bytes = await buildDatabaseFile(async (database) => {
    await insertProfile(database);
    await database.runTransaction((connection) => connection.execAsync('PRAGMA user_version = 999'));
  });
  await installDatabaseFile(app, bytes);
  await app.launch();
  await expect(app.getText('saved by a newer version')).toBeVisible();
  expect((await readDatabaseFile(page)).equals(bytes)).toBe(true);
});

test('a second tab says that the app is open elsewhere', async ({ app, context }) => {
  await app.launch();
  await app.getButton('households.create').waitFor();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible({ timeout: 30_000 });
});

test('a tool can switch to another household', async ({ app }) => {
  await createHousehold(app, { label: '김치가게', size: 3 });
  await createHousehold(app, { label: '둘째 집' });
  await app.pressNamedButton('둘째 집: Switch household');
  await app.pressNamedButton('김치가게');
  await expect(app.getText('김치가게 · Household of 3')).toBeVisible();
});
