import { expect } from '@playwright/test';

import { waitUntilStored } from '@/test/e2e/support/browser-storage';
import { test } from '@/test/e2e/support/fixtures';
import {
  completeEditor,
  createHousehold,
  fillAssetsStep,
  fillHouseholdStep,
  fillIncomeStep,
  fillVehiclesStep,
  openNewProfile,
} from '@/test/e2e/support/flows';

async function openAssetsStep(app) {
  await openNewProfile(app);
  await fillHouseholdStep(app);
  await app.pressButton('action.next');
  await fillIncomeStep(app, { transfers: { basicPension: '34만 9700' } });
  await app.pressButton('action.next');
}

test('a pensioner in a rented room reaches the result in at most 15 taps', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  async function typeAmount(field, text) {
    await app.getInput(`field.${field}.label`).click();
    await page.keyboard.type(text);
  }

  await app.pressButton('households.create');
  await fillHouseholdStep(app);
  await app.pressButton('action.next');
  await typeAmount('publicTransfer', '350000');
  await app.selectOption('transferKind.basicPension.name');
  await app.pressButton('action.next');
  await app.selectOption('tenure.renting');
  await typeAmount('deposit', '3000000');
  await typeAmount('monthlyRent', '300000');
  await typeAmount('financial', '2000000');
  await app.pressButton('action.next');
  await app.pressButton('action.next');
  await app.pressButton('action.save');

  await expect(app.getText('₩835,540')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(15);
});

test('a reload in the middle of step 3 loses nothing, not even invalid text', async ({ app, page }) => {
  await openAssetsStep(app);
  await fillAssetsStep(app, { tenure: 'renting', assets: { deposit: '500만', monthlyRent: '30~40만' } });
  await waitUntilStored(page, '30~40만');
  await page.reload();
  await app.pressButton('draft.resume');
  await expect(app.getInput('field.deposit.label')).toHaveValue('500만');
  await expect(app.getInput('field.monthlyRent.label')).toHaveValue('30~40만');
  await app.pressButton('action.back');
  await expect(app.getInput('field.publicTransfer.label')).toHaveValue('34만 9700');
});

test('the first invalid field takes the focus and scrolls into view', async ({ app }) => {
  await openAssetsStep(app);
  await fillAssetsStep(app, { tenure: 'renting', assets: { deposit: '1,5만', debts: '-1' } });
  await app.pressButton('action.next');
  await expect(app.getInput('field.deposit.label')).toBeFocused();
  await expect(app.getText('more than one way')).toBeInViewport();
});

test('the focus moves to the heading of each new step', async ({ app, page }) => {
  await openAssetsStep(app);
  await expect(page.getByRole('heading', { name: 'Step 3 of 5' })).toBeFocused();
});

test('a double tap on Next moves one step', async ({ app, page }) => {
  await openNewProfile(app);
  await fillHouseholdStep(app);
  await app.getButton('action.next').dblclick();
  await expect(page.getByRole('heading', { name: 'Step 2 of 5' })).toBeVisible();
});

test('removing a vehicle keeps the figures of the next one', async ({ app }) => {
  await openAssetsStep(app);
  await fillAssetsStep(app, {});
  await app.pressButton('action.next');
  await fillVehiclesStep(app, {
    vehicles: [
      { cc: '998', value: '100만', modelYear: '2010' },
      { cc: '2999', value: null, modelYear: '2022' },
    ],
  });
  await app.pressNamedButton('Remove: Vehicle 1');
  await expect(app.getInput('editor.vehicle.cc')).toHaveValue('2999');
  await expect(app.getCheckbox('amount.unknown')).toBeChecked();
});

test('an unsaved edit leaves the saved profile as it was', async ({ app }) => {
  await createHousehold(app, { transfers: { basicPension: '35만' } });
  await app.pressButton('households.edit');
  await app.selectOption('format.people', { count: 4 });
  await app.pressButton('action.leaveScreen');
  await expect(app.getText('₩525,540')).toBeVisible();
  await app.pressButton('action.leaveScreen');
  await expect(app.getButton('draft.title')).toBeVisible();
});

test('a profile created from a tool returns to that tool with its input kept', async ({ app }) => {
  await app.openTool('rejection');
  await app.fillDate('rejection.noticeDate', '2026-10-19');
  await app.pressButton('action.next');
  await app.pressButton('households.create');
  await completeEditor(app, { label: '새 가구' });
  await expect(app.getCard('새 가구')).toBeVisible();
  await app.pressButton('action.back');
  await expect(app.getText('10 days left to appeal')).toBeVisible();
});

test('a second vehicle takes the focus when it is added', async ({ app, page }) => {
  await createHousehold(app, { vehicles: [{ cc: '998', value: '300만', modelYear: '2012' }] });
  await app.pressButton('households.edit');
  for (let step = 1; step < 4; step += 1) await app.pressButton('action.next');
  await app.pressButton('editor.vehicle.add');
  await expect(page.getByText(app.translate('editor.vehicle.body')).nth(1)).toBeFocused();
});
