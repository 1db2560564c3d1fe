import { EMPTY_PROFILE_FORM } from '@/engine/profile-form/values';
import { resetChecklist, saveChecklistFlag, saveChecklistItem } from '@/services/checklist/api';
import { deleteDraft, writeDraftRow } from '@/services/drafts/api';
import {
  deleteProfile,
  listAllHouseholds,
  saveApplicationDate,
  saveProfile,
} from '@/services/households/api';
import { saveObligationAnswers } from '@/services/obligation/api';
import {
  deleteRejectionCase,
  listRejectionCases,
  writeAppealText,
  saveCaseClosed,
  saveRejectionCase,
} from '@/services/rejections/api';
import { deleteResult, listResults, recalculateOutdatedResults, saveResult } from '@/services/results/api';
import { deleteAllData } from '@/services/settings/api';
import {
  buildLargestProfile,
  buildNotice,
  buildObligation,
  NOW,
  PACK_2027 as pack,
} from '@/test/support/builders';
import { createMemoryStore, openTestDatabase, readDatabaseFixture } from '@/test/support/test-storage';

const content = buildLargestProfile();

const WRITES = {
  'create a profile': (database) => saveProfile(database, { profileId: null, content, pack }, NOW),
  'edit a profile': (database, { profileId }) => saveProfile(database, { profileId, content, pack }, NOW),
  'delete a profile': (database, { profileId }) => deleteProfile(database, profileId),
  'save the application date': (database, { profileId }) =>
    saveApplicationDate(database, { profileId, applicationDate: null }),
  'save a draft': (database) =>
    database.runStatement((connection) =>
      writeDraftRow(connection, { profileId: null, stepIndex: 0, formValues: EMPTY_PROFILE_FORM }),
    ),
  'delete a draft': (database) => deleteDraft(database, null),
  'save obligation answers': (database, { profileId }) =>
    saveObligationAnswers(database, {
      profileId,
      answers: buildObligation({ severelyDisabledRecipient: true }),
    }),
  'save a result': (database, { record }) => saveResult(database, { record, pack }, NOW),
  'recalculate outdated results': (database) =>
    recalculateOutdatedResults(database, { ...pack, version: '2027.99' }, NOW),
  'delete a result': (database, { resultId }) => deleteResult(database, resultId),
  'tick a document': (database, { profileId }) =>
    saveChecklistItem(database, { profileId, docKey: 'bankbook', title: '통장', checked: true }),
  'change a checklist flag': (database, { profileId }) =>
    saveChecklistFlag(database, { profileId, flag: 'debts', enabled: false }),
  'reset the checklist': (database, { profileId }) => resetChecklist(database, profileId),
  'save a rejection case': (database, { profileId, rejectionCase }) =>
    saveRejectionCase(database, {
      caseId: null,
      profileId,
      notice: buildNotice(),
      review: rejectionCase.review,
    }),
  'save appeal text': (database, { rejectionCase }) =>
    database.runStatement((connection) =>
      writeAppealText(connection, { id: rejectionCase.id, appealText: '새 글' }),
    ),
  'close a case': (database, { rejectionCase }) =>
    saveCaseClosed(database, { id: rejectionCase.id, closed: true }),
  'delete a case': (database, { rejectionCase }) => deleteRejectionCase(database, rejectionCase.id),
  'delete all data': (database) => deleteAllData({ database, keyValueStore: createMemoryStore() }),
};

/** Runs `write` on a populated database and fails its statement number `failingIndex`. */
async function runWrite(write, failingIndex) {
  const { connection, database } = await openTestDatabase(readDatabaseFixture(1));
  const [record] = await listAllHouseholds(database);
  const [rejectionCase] = await listRejectionCases(database, record.id);
  const [{ id: resultId }] = await listResults(database, { offset: 0, limit: 1 });
  const tablesBefore = connection.dumpTables();

  const statements = [];
  connection.onStatement = (sql) => {
    statements.push(sql);
    if (statements.length - 1 === failingIndex) throw new Error('disk I/O error');
  };
  const [{ status }] = await Promise.allSettled([
    write(database, { record, profileId: record.id, rejectionCase, resultId }),
  ]);
  return { status, statements, tablesBefore, tablesAfter: connection.dumpTables() };
}

describe.each(Object.entries(WRITES))('%s', (_name, write) => {
  test('changes the records when nothing fails', async () => {
    const { status, tablesBefore, tablesAfter } = await runWrite(write, null);
    expect(status).toBe('fulfilled');
    expect(tablesAfter).not.toEqual(tablesBefore);
  });

  test('rejects and leaves the records as before, whichever statement fails', async () => {
    const { statements } = await runWrite(write, null);
    const statementCount = statements.filter((sql) => !sql.includes('wal_checkpoint')).length;
    expect(statementCount).toBeGreaterThan(0);
    for (let index = 0; index < statementCount; index += 1) {
      const { status, tablesBefore, tablesAfter } = await runWrite(write, index);
      expect(status).toBe('rejected');
      expect(tablesAfter).toEqual(tablesBefore);
    }
  });
});

test('a failed checkpoint after a committed deletion is not reported as a failed write', async () => {
  const { statements } = await runWrite(WRITES['delete a profile'], null);
  expect(statements.at(-1)).toContain('wal_checkpoint');
  expect((await runWrite(WRITES['delete a profile'], statements.length - 1)).status).toBe('fulfilled');
});

test('deleting all data empties every table', async () => {
  const { tablesAfter } = await runWrite(WRITES['delete all data'], null);
  expect(Object.values(tablesAfter).flat()).toEqual([]);
});
