import { expect } from '@playwright/test';

import {
  answerObligationCheck,
  createHousehold,
  fillAssetsStep,
  fillHouseholdStep,
  fillIncomeStep,
  fillVehiclesStep,
  openNewProfile,
  saveResult,
} from '@/test/e2e/support/flows';
import {
  visitCaseload,
  visitIneligibleHousehold,
  visitRefusedInputs,
  visitStorageFailure,
} from '@/test/e2e/support/rare-states';

const FAMILY = {
  label: '성남 언덕길 파란 대문 집 세 식구',
  size: 3,
  place: 'gyeonggi',
  earnings: { earned: '120만' },
  transfers: { childAllowance: '10만' },
  tenure: 'renting',
  assets: { deposit: '2000만', monthlyRent: '45만', financial: '550만' },
  vehicles: [{ cc: '1999', value: '400만', modelYear: '2015', seats: '5' }],
};

async function inspectSheet(app, inspectScreen, name) {
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await inspectScreen(name);
  await app.pressButton('action.close');
}

async function visitEmptyScreens(app, inspectScreen) {
  const paths = {
    home: '/',
    saved: '/results',
    changes: '/changes',
    checklist: '/checklist',
    'not-found': '/no-such-page',
    compare: '/compare',
  };
  for (const [name, path] of Object.entries(paths)) {
    await app.launch(path);
    await inspectScreen(`empty-${name}`);
  }
  await app.selectOption('format.people', { count: 1 });
  await app.fillInput('result.recognizedIncome', '110만');
  await inspectScreen('compare-typed');
}

async function visitEditor(app, inspectScreen) {
  await openNewProfile(app);
  await app.pressButton('action.next');
  await inspectScreen('editor-1-invalid');
  await fillHouseholdStep(app, FAMILY);
  await app.pressButton('action.next');
  await inspectScreen('editor-2-empty');
  await fillIncomeStep(app, FAMILY);
  await inspectScreen('editor-2');
  await app.pressButton('action.next');
  await fillAssetsStep(app, { ...FAMILY, assets: { deposit: '500', monthlyRent: '40~50만' } });
  await app.pressButton('action.next');
  await inspectScreen('editor-3-invalid');
  await app.page.reload();
  await expect(app.getButton('draft.resume')).toBeVisible();
  await inspectScreen('editor-resume');
  await app.pressButton('draft.resume');
  await fillAssetsStep(app, FAMILY);
  await app.pressButton('action.next');
  await inspectScreen('editor-4-empty');
  await fillVehiclesStep(app, FAMILY);
  await inspectScreen('editor-4');
  await app.pressButton('action.next');
  await inspectScreen('editor-5');
  await app.pressButton('action.save');
}

async function visitResultScreens(app, inspectScreen) {
  await saveResult(app);
  await inspectScreen('result-two-readings');
  await app.pressButton('component.assetConversion');
  await inspectSheet(app, inspectScreen, 'sheet-rule');
  await app.pressButton('glossary.terms.basicDeduction.name');
  await inspectSheet(app, inspectScreen, 'sheet-glossary');

  await app.launch('/obligation');
  await app.pressButton('action.next');
  await inspectScreen('obligation-1-invalid');
  await answerObligationCheck(app, { band: 'mid', isEstranged: true });
  await inspectScreen('obligation-outcome');
  await app.pressButton('obligation.changeAnswers');
  await app.pressButton('action.next');
  await app.pressButton('action.next');
  await inspectScreen('obligation-3');

  for (const path of [
    '/households/overview',
    '/compare',
    '/checklist',
    '/what-if',
    '/visit/sheet',
    '/visit',
  ]) {
    await app.launch(path);
    if (path === '/visit') await app.pressButton('date.yesterday');
    await inspectScreen(path.slice(1).replace('/', '-'));
  }
}

async function visitRejectionScreens(app, inspectScreen) {
  await app.launch('/rejections/new');
  await app.fillDate('rejection.noticeDate', '2027-1-4');
  await app.pressButton('action.next');
  await inspectScreen('rejection-1-invalid');
  await app.fillDate('rejection.decisionDate', '2027-1-2');
  await app.pressButton('action.next');
  await inspectScreen('rejection-2');
  await app.pressButton('action.next');
  await inspectScreen('rejection-3');
  await app.pressButton('rejection.analyse');
  await expect(app.getButton('appeal.openDraft')).toBeVisible();
  await inspectScreen('rejection-analysis');
  await app.pressButton('appeal.openDraft');
  await inspectScreen('appeal-draft');
}

async function visitListScreens(app, inspectScreen) {
  const household = {
    transfers: { basicPension: '35만' },
    assets: { financial: null },
    whoCanWork: 'nobody',
  };
  await createHousehold(app, household);
  await saveResult(app);
  await inspectScreen('result-provisional');
  await app.pressButton('households.edit');
  await app.selectOption('place.busan');
  await app.pressButton('action.save');
  await expect(app.getButton('result.save')).toBeVisible();

  for (const [name, path] of Object.entries({
    home: '/',
    switcher: '/households/switch',
    saved: '/results',
  })) {
    await app.launch(path);
    await inspectScreen(name);
  }
  await app.pressNamedButton(app.translate('saved.stale'));
  await inspectScreen('saved-stale');
  await app.launch('/settings');
  await inspectScreen('settings');
  await app.pressButton('settings.deleteAll');
  await inspectSheet(app, inspectScreen, 'sheet-confirm');
}

/** Visits every screen, sheet and kind of state from a fresh install, and calls `inspectScreen` on each. */
export async function visitAllScreens(app, inspectScreen) {
  for (const visit of [
    visitEmptyScreens,
    visitEditor,
    visitResultScreens,
    visitRejectionScreens,
    visitListScreens,
    visitIneligibleHousehold,
    visitRefusedInputs,
    visitCaseload,
    visitStorageFailure,
  ]) {
    await visit(app, async (name) => {
      await expect(app.page.getByRole('progressbar')).toHaveCount(0);
      await inspectScreen(name);
    });
  }
}
