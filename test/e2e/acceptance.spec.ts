import { expect } from '@playwright/test';

import { test } from '@/test/e2e/support/fixtures';
import {
  analyseRejection,
  answerObligationCheck,
  createHousehold,
  saveResult,
} from '@/test/e2e/support/flows';

const OLD_CAR = { cc: '1,500', value: '3,000,000', modelYear: '2015' };

test('acceptance 1: a fresh install shows the create prompt and the disclaimer', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByRole('button', { name: 'Create household profile' })).toBeVisible();
  await expect(app.getText('not affiliated with the government')).toBeVisible();
  await expect(page.getByText('Household of')).toHaveCount(0);
});

test('acceptance 2: a small, old, cheap car is converted at 4.17%', async ({ app, page }) => {
  await createHousehold(app, { vehicles: [OLD_CAR] });
  await expect(page.getByRole('button', { name: 'Vehicle 1' })).toContainText('₩125,100');
});

test('acceptance 3: the same car with 1,800cc counts in full', async ({ app, page }) => {
  await createHousehold(app, { vehicles: [{ ...OLD_CAR, cc: '1800cc' }] });
  await expect(page.getByRole('button', { name: 'Vehicle 1' }).first()).toContainText('₩3,000,000');
});

test('acceptance 4: savings of 4,000,000 convert to 0', async ({ app, page }) => {
  await createHousehold(app, { assets: { financial: '4,000,000' } });
  await expect(page.getByRole('button', { name: 'Asset conversion: ₩0' })).toBeVisible();
});

test('acceptance 5: just under the housing threshold, housing passes and livelihood does not', async ({
  app,
}) => {
  await app.openTool('compare');
  await app.selectOption('format.people', { count: 1 });
  await app.fillInput('result.recognizedIncome', '1,313,299');
  await expect(app.getCard('Livelihood')).toContainText('Not eligible');
  await expect(app.getCard('Housing')).toContainText(/Eligible.*Support obligation not applied/);
});

test('acceptance 6: severe disability is exempt from the abolition date', async ({ app }) => {
  for (const [today, outcome] of [
    ['2027-06-30', 'Likely exempt from Thu 1 Jul 2027'],
    ['2027-07-01', 'Exempt'],
  ]) {
    await app.setToday(today);
    await app.openTool('obligation');
    await answerObligationCheck(app, { band: 'high', isSeverelyDisabled: true });
    await expect(app.getText(outcome, { exact: true })).toBeVisible();
  }
});

test("acceptance 7: a tenant with a vehicle gets those documents and no homeowner's", async ({
  app,
  page,
}) => {
  await createHousehold(app, { tenure: 'renting', vehicles: [OLD_CAR] });
  await app.pressButton('result.checkDocuments');
  await expect(page.getByRole('checkbox', { name: 'Lease contract' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Vehicle registration' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Property register' })).toHaveCount(0);
});

test('acceptance 8: a high obligor band is a cause, with its fix, appeal steps and days left', async ({
  app,
}) => {
  await createHousehold(app);
  await app.pressButton('tool.obligation.title');
  await answerObligationCheck(app, { band: 'high' });
  await analyseRejection(app, { noticeDate: '2026-12-8' });
  await app.pressButton('cause.appealSteps');
  await expect(app.getCard('1. Support obligation')).toContainText(
    /₩130,000,000.*Suggested fix.*소명서.*Within 90 days/,
  );
  await expect(app.getText('60 days left to appeal')).toBeVisible();
});

test('acceptance 9: changing the earned income marks a saved result stale', async ({ app, page }) => {
  await createHousehold(app, { earnings: { earned: '70만' } });
  await saveResult(app);
  await app.pressButton('households.edit');
  await app.pressButton('action.next');
  await app.fillAmount('earned', '80만');
  await app.pressButton('action.save');
  await expect(app.getText('₩560,000')).toBeVisible();
  await app.pressButton('action.leaveScreen');
  await app.openTab('results');
  await expect(page.getByRole('button', { name: /₩490,000, Stale/ })).toBeVisible();
});

test('acceptance 10: offline, the update check says so and calculations still work', async ({
  app,
  context,
}) => {
  await createHousehold(app, { transfers: { basicPension: '35만' } });
  await app.pressButton('action.leaveScreen');
  await context.setOffline(true);
  await app.openTab('settings');
  await app.pressButton('update.check');
  await expect(app.getText('Offline, using version 2027.1')).toBeVisible();
  await app.openTab('index');
  await app.pressButton('tool.calculator.title');
  await expect(app.getText('₩525,540')).toBeVisible();
});

test('acceptance 11: deleting all data empties the app and keeps the rules', async ({ app, page }) => {
  await createHousehold(app, { label: '첫째 집' });
  await createHousehold(app, { label: '둘째 집' });
  await app.pressButton('action.leaveScreen');
  await app.openTab('settings');
  await app.pressButton('settings.deleteAll');
  await app.pressButton('action.delete');
  await expect(app.getButton('households.create')).toBeVisible();
  await expect(page.getByText('째 집')).toHaveCount(0);
  await page.reload();
  await expect(app.getButton('households.create')).toBeVisible();
  await expect(app.getText('Rules version 2027.1')).toBeVisible();
});
