import { expect } from '@playwright/test';

import { loadSampleHouseholds } from '@/dev/sample-households';
import { installDatabaseFile } from '@/test/e2e/support/browser-storage';
import {
  analyseRejection,
  createHousehold,
  fillAssetsStep,
  fillHouseholdStep,
  openNewProfile,
} from '@/test/e2e/support/flows';
import { NOW } from '@/test/support/builders';
import { buildDatabaseFile } from '@/test/support/test-storage';

export async function visitRefusedInputs(app, inspectScreen) {
  await openNewProfile(app);
  await app.selectOption('format.peopleOrMore', { size: 8 });
  await inspectScreen('editor-1-too-large');
  await fillHouseholdStep(app);
  await app.pressButton('action.next');
  await app.pressButton('action.next');
  await fillAssetsStep(app, {});
  await app.pressButton('action.next');
  await app.pressButton('editor.vehicle.add');
  await app.fillInput('editor.vehicle.cc', '2.0');
  await app.pressButton('action.next');
  await inspectScreen('editor-4-invalid');

  await app.launch('/what-if');
  await app.fillInput('whatIf.wage', '연 1200만');
  await inspectScreen('what-if-invalid');
}

export async function visitIneligibleHousehold(app, inspectScreen) {
  await createHousehold(app, { transfers: { nationalPension: '115만', basicPension: '35만' } });
  await app.pressButton('otherSupport.deductionsLabel');
  await inspectScreen('result-ineligible');

  await app.launch('/checklist');
  await app.pressButton('checklist.changeSituation');
  await inspectScreen('checklist-situation');

  await app.launch('/obligation');
  await app.selectOption('answer.yes');
  await app.pressButton('action.next');
  await app.selectOption('answer.yes');
  await inspectScreen('obligation-2');
  await app.pressButton('action.next');
  await app.page.getByRole('radiogroup').last().getByRole('radio').nth(2).click();
  await app.pressButton('action.next');
  await app.selectOption('answer.no');
  await inspectScreen('obligation-4');
  await app.pressButton('action.seeResult');
  await expect(app.getButton('obligation.changeAnswers')).toBeVisible();
  await inspectScreen('obligation-blocked');

  await analyseRejection(app, { noticeDate: '2026-9-1' });
  await inspectScreen('rejection-past-deadline');
}

export async function visitCaseload(app, inspectScreen) {
  const bytes = await buildDatabaseFile(async (database) => {
    await loadSampleHouseholds(database, { householdCount: 6, resultsPerHousehold: 1, now: NOW });
    // A saved result without benefit statuses crashes the screen that shows it.
    await database.runStatement((connection) =>
      connection.execAsync(`UPDATE CalcResult SET benefitStatuses = '[]'`),
    );
  });
  await installDatabaseFile(app, bytes);
  await app.launch();
  await inspectScreen('home-caseload');
  await app.pressButton('households.showAll', { total: 6 });
  await app.page.getByRole('searchbox').fill('ㅎㅎ');
  await expect(app.getButton('households.clearSearch')).toBeVisible();
  await inspectScreen('search-no-match');

  await app.launch('/results');
  await app.pressNamedButton('김치가게');
  await expect(app.getButton('action.goHome')).toBeVisible();
  await inspectScreen('crash');
}

export async function visitStorageFailure(app, inspectScreen) {
  const bytes = await buildDatabaseFile((database) =>
    database.runStatement((connection) => connection.execAsync('PRAGMA user_version = 999')),
  );
  await installDatabaseFile(app, bytes);
  await app.launch();
  await expect(app.getButton('action.retry')).toBeVisible();
  await inspectScreen('storage-failure');
}
