import { expect } from '@playwright/test';

async function fillAmounts(app, amounts) {
  for (const [field, text] of Object.entries(amounts)) await app.fillAmount(field, text);
}

export async function fillHouseholdStep(app, { size = 1, place = 'seoul', label = '' } = {}) {
  await app.selectOption('format.people', { count: size });
  await app.selectOption(`place.${place}`);
  await app.fillInput('editor.label.label', label);
}

export async function fillIncomeStep(app, { earnings = null, group = 'general', transfers = {} }) {
  if (earnings) {
    await fillAmounts(app, earnings);
    await app.toggleCheckbox(`earnerGroup.${group}.name`);
  }
  for (const [index, [kind, text]] of Object.entries(transfers).entries()) {
    if (index > 0) await app.pressButton('editor.transfers.add');
    await app.fillAmount('publicTransfer', text);
    await app.selectOption(`transferKind.${kind}.name`);
  }
}

export async function fillAssetsStep(app, { tenure = 'rentFree', assets = {} }) {
  await app.selectOption(`tenure.${tenure}`);
  await fillAmounts(app, assets);
}

export async function fillVehiclesStep(app, { vehicles = [] }) {
  for (const { body = 'car', purpose = 'general', cc, value, modelYear, seats } of vehicles) {
    await app.pressButton('editor.vehicle.add');
    await app.selectOption(`vehicle.body.${body}`);
    await app.selectOption(`vehicle.purpose.${purpose}.name`);
    await app.fillAmount('vehicleValue', value);
    await app.fillInput('editor.vehicle.modelYear', modelYear);
    await app.fillInput('editor.vehicle.cc', cc);
    if (seats) await app.fillInput('editor.vehicle.seats', seats);
  }
}

async function fillSituationStep(app, { flags = [], whoCanWork = null }) {
  if (whoCanWork) await app.selectOption(`editor.work.${whoCanWork}`);
  for (const flag of flags) await app.toggleCheckbox(`flag.${flag}`);
}

/** Fills the open editor and presses Save. */
export async function completeEditor(app, household) {
  for (const fillStep of [fillHouseholdStep, fillIncomeStep, fillAssetsStep, fillVehiclesStep]) {
    await fillStep(app, household);
    await app.pressButton('action.next');
  }
  await fillSituationStep(app, household);
  await app.pressButton('action.save');
}

export async function openNewProfile(app) {
  await app.launch();
  await app.getButton('households.create').or(app.getButton('households.add')).click();
}

/** Starts on Home and ends on the household's result. */
export async function createHousehold(app, household = {}) {
  await openNewProfile(app);
  await completeEditor(app, household);
  await expect(app.getButton('result.save')).toBeVisible();
}

export async function saveResult(app) {
  await app.pressButton('result.save');
  await expect(app.getText(app.translate('result.alreadySaved'))).toBeVisible();
}

/** Answers the open obligation check for a household that has an obligor. */
export async function answerObligationCheck(app, { band, isSeverelyDisabled = false, isEstranged = false }) {
  const selectAnswer = (isYes) => app.selectOption(isYes ? 'answer.yes' : 'answer.no');
  await selectAnswer(true);
  await app.pressButton('action.next');
  await selectAnswer(isSeverelyDisabled);
  await app.pressButton('action.next');
  const bands = app.page.getByRole('radiogroup', {
    name: app.translate('obligation.step.obligorBand.question'),
  });
  await bands.getByRole('radio').nth(['low', 'mid', 'high', 'unknown'].indexOf(band)).click();
  await app.pressButton('action.next');
  await selectAnswer(isEstranged);
  await app.pressButton('action.seeResult');
  await expect(app.getButton('obligation.changeAnswers')).toBeVisible();
}

/** Starts on Home and ends on the saved case. */
export async function analyseRejection(app, { noticeDate, benefit = 'livelihood' }) {
  await app.openTool('rejection');
  await app.fillDate('rejection.noticeDate', noticeDate);
  await app.pressButton('action.next');
  await app.pressButton('action.next');
  await app.selectOption(`benefit.name.${benefit}`);
  await app.pressButton('rejection.analyse');
  await expect(app.getButton('appeal.openDraft')).toBeVisible();
}
