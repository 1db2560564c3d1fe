import { parseProfileForm } from '@/engine/profile-form/parse';
import { TRANSLATORS } from '@/lib/i18n';
import { buildAppealText } from '@/lib/print/appeal-draft';
import { explainCause } from '@/lib/text/causes';
import { listBreakdownRows } from '@/lib/text/result-rows';
import { listDrafts } from '@/services/drafts/api';
import { listAllHouseholds } from '@/services/households/api';
import { listRejectionCases, readAppealText } from '@/services/rejections/api';
import { listResults } from '@/services/results/api';
import { readSettings } from '@/services/settings/api';
import { PACK_2027, TODAY } from '@/test/support/builders';
import { createMemoryStore, openTestDatabase, readDatabaseFixture } from '@/test/support/test-storage';

// The fixture was written by version 1.0.0 and is never regenerated. Every later version must open it.
describe('format version 1', () => {
  const BROKEN_TEXT = /undefined|NaN|\{\{/;
  let connection, database, record;

  beforeAll(async () => {
    ({ connection, database } = await openTestDatabase(readDatabaseFixture(1)));
    [record] = await listAllHouseholds(database);
  });

  test('the fixture has rows in all twelve tables', () => {
    expect(Object.values(connection.dumpTables()).filter((rows) => rows.length > 0)).toHaveLength(12);
  });

  test('the profile opens with its answers and checklist', () => {
    expect(record).toMatchObject({
      label: '김치가게',
      place: 'gyeonggi',
      tenure: 'renting',
      applicationDate: '2027-01-05',
      flags: { tenant: true, schoolChild: true, homeowner: false },
      obligation: {
        hasObligor: true,
        obligorBand: 'high',
        obligorHouseholdSize: 2,
        specialCircumstance: true,
      },
      checklist: { checkedKeys: ['lease'], flagOverrides: { proxy: true } },
      household: {
        householdSize: 3,
        nobodyCanWork: false,
        earners: [{ groups: ['general'], earned: 1_200_000, business: 0 }],
        publicTransfers: [{ kind: 'childAllowance', amount: 100_000 }],
        vehicles: [{ body: 'car', cc: 1999, valueKrw: 4_000_000, modelYear: 2015, seats: 5 }],
        ...{
          medicalCosts: 40_000,
          deposit: 20_000_000,
          monthlyRent: 450_000,
          financial: 5_000_000,
          debts: null,
        },
      },
    });
  });

  test('the saved results open with their own figures', async () => {
    const results = await listResults(database, { offset: 0, limit: 10 });
    expect(results).toMatchObject([
      {
        stale: false,
        rulesVersion: '2027.1',
        assessment: {
          unknowns: [{ field: 'debts' }],
          readings: [{ recognizedIncome: 4_800_000 }, { recognizedIncome: 800_000 }],
        },
      },
      { stale: true, rulesVersion: '2026.1', assessment: { readings: [{ recognizedIncome: 800_000 }] } },
    ]);
    const rows = results.flatMap(({ assessment }) =>
      assessment.readings.map((reading) => listBreakdownRows(reading, assessment.unknowns, TRANSLATORS.ko)),
    );
    expect(JSON.stringify(rows)).not.toMatch(BROKEN_TEXT);
  });

  test('the rejection case opens with its causes and appeal text', async () => {
    const [rejectionCase] = await listRejectionCases(database, record.id);
    const { review } = rejectionCase;
    expect(rejectionCase).toMatchObject({
      noticeDate: '2027-01-06',
      decisionDate: '2027-01-04',
    });
    expect(await readAppealText(database, rejectionCase.id)).toBe('직접 고친 글 <b>&"');
    expect(review.causes.map(({ category }) => category)).toEqual([
      'documents',
      'vehicle',
      'publicTransfer',
      'financial',
      'obligation',
    ]);
    const explanations = review.causes.map((cause) =>
      explainCause(cause, review.assessment.unknowns, TRANSLATORS.ko),
    );
    expect(JSON.stringify([explanations, buildAppealText(rejectionCase, review)])).not.toMatch(BROKEN_TEXT);
  });

  test('the draft opens with its text as typed', async () => {
    const [draft] = await listDrafts(database);
    expect(draft).toMatchObject({
      profileId: null,
      stepIndex: 2,
      formValues: { deposit: '500만', monthlyRent: '30~40만' },
    });
    expect(parseProfileForm(draft.formValues, PACK_2027, TODAY).issues).toEqual([
      { path: 'monthlyRent', error: 'range' },
    ]);
  });

  test('the settings open', async () => {
    const settings = {
      language: 'en',
      textSize: 'larger',
      isDisclaimerDismissed: true,
      activeProfileId: 'id',
      lastUpdateCheckAt: '2027-01-07T01:00:00.000Z',
    };
    expect(await readSettings(createMemoryStore({ settings: JSON.stringify(settings) }))).toMatchObject(
      settings,
    );
  });
});
