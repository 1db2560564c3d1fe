import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { assessHousehold } from '@/engine/assessment/assess';
import { reviewDecision } from '@/engine/rejection/review';
import { resetChecklist, saveChecklistFlag, saveChecklistItem } from '@/services/checklist/api';
import { listHouseholds, readActiveHousehold, readHousehold, saveProfile } from '@/services/households/api';
import { saveObligationAnswers } from '@/services/obligation/api';
import { saveCaseClosed, saveRejectionCase } from '@/services/rejections/api';
import {
  countOutdatedHouseholds,
  listResults,
  recalculateOutdatedResults,
  saveResults,
} from '@/services/results/api';
import {
  buildLargestProfile,
  buildNotice,
  buildObligation,
  buildPension,
  buildProfile,
  NOW,
  PACK_2026,
  PACK_2027,
  TODAY,
} from '@/test/support/builders';
import { insertProfile, openTestDatabase } from '@/test/support/test-storage';

const PAGE = { offset: 0, limit: 20 };
const FILTER = { searchText: '', minNoticeDate: '2026-10-09', rulesVersion: PACK_2027.version };

let database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

const insertLabelled = (label) => insertProfile(database, buildProfile({}, { label }));
const updateProfile = ({ id }, content) =>
  saveProfile(database, { profileId: id, content, pack: PACK_2027 }, NOW);
const listLabels = async (filter) =>
  (await listHouseholds(database, { ...FILTER, ...filter }, PAGE)).map(({ label }) => label);

async function insertWithResult(profile = buildProfile(), pack = PACK_2027) {
  const record = await insertProfile(database, profile);
  await saveResults(database, { records: [record], pack }, NOW);
  return record;
}

describe('profiles', () => {
  test('every answer is read back, with unknown and very large amounts', async () => {
    const profile = buildLargestProfile({ debts: null, other: 100_000_000_000 });
    expect(await insertProfile(database, profile)).toMatchObject(profile);
  });

  test('a label that looks like SQL stays text', async () => {
    const label = `'); DROP TABLE Vehicle; --"`;
    expect((await insertLabelled(label)).label).toBe(label);
  });

  test('the newest household is active when the chosen one is gone', async () => {
    await insertLabelled('first');
    await insertLabelled('second');
    expect((await readActiveHousehold(database, 'deleted')).label).toBe('second');
  });

  test('severe disability from the obligation check is the same fact as in the profile', async () => {
    const { id } = await insertWithResult();
    await saveObligationAnswers(database, {
      profileId: id,
      answers: buildObligation({ severelyDisabledRecipient: true }),
    });
    expect(await readHousehold(database, id)).toMatchObject({
      flags: { severelyDisabled: true, disabled: true },
      household: { severelyDisabled: true },
      latestResult: { stale: true },
    });
  });
});

describe('saved results', () => {
  test('an assessment is read back whole', async () => {
    const { household } = await insertWithResult(buildLargestProfile({ financial: null }));
    expect((await listResults(database, PAGE))[0].assessment).toEqual(
      assessHousehold(household, PACK_2027, TODAY),
    );
  });

  test.each([
    ['a new amount', buildProfile(buildPension(1)), true],
    ['a new flag', buildProfile({}, { flags: { schoolChild: true } }), true],
    ['a new label', buildProfile({}, { label: '새 이름' }), false],
    ['no change', buildProfile(), false],
  ])('saving a profile with %s sets the stale mark accordingly', async (_name, content, stale) => {
    await updateProfile(await insertWithResult(), content);
    expect(await listResults(database, PAGE)).toMatchObject([{ stale }]);
  });

  test('saving a profile returns the record as it is stored, with its stale mark', async () => {
    const record = await updateProfile(await insertWithResult(), buildProfile(buildPension(1)));
    expect(record).toEqual(await readHousehold(database, record.id));
  });

  test('recalculating adds a result and keeps the old figures', async () => {
    await updateProfile(
      await insertWithResult(buildProfile(buildPension(100))),
      buildProfile(buildPension(200)),
    );
    await recalculateOutdatedResults(database, PACK_2027, NOW);
    const results = await listResults(database, PAGE);
    expect(results.map(({ stale, assessment }) => [stale, assessment.readings[0].recognizedIncome])).toEqual([
      [false, 200],
      [true, 100],
    ]);
  });

  test('one action recalculates the stale and the older-standards households only', async () => {
    await insertWithResult();
    await insertWithResult(buildProfile(), PACK_2026);
    await updateProfile(await insertWithResult(), buildProfile(buildPension(1)));
    expect(await countOutdatedHouseholds(database, PACK_2027)).toBe(2);
    expect(await recalculateOutdatedResults(database, PACK_2027, NOW)).toBe(2);
    expect(await countOutdatedHouseholds(database, PACK_2027)).toBe(0);
  });
});

describe('checklist', () => {
  let record;

  beforeEach(async () => {
    record = await insertProfile(database, buildProfile({}, { flags: { tenant: true } }));
    await saveChecklistItem(database, {
      profileId: record.id,
      docKey: 'lease',
      title: '임대차계약서',
      checked: true,
    });
    await saveChecklistFlag(database, { profileId: record.id, flag: 'tenant', enabled: false });
  });

  test('a flag changed on the checklist leaves the profile alone', async () => {
    expect((await readHousehold(database, record.id)).flags.tenant).toBe(true);
  });

  test('ticks and flags survive an edit of the profile', async () => {
    await updateProfile(record, buildProfile(buildPension(1)));
    expect((await readHousehold(database, record.id)).checklist).toEqual({
      checkedKeys: ['lease'],
      flagOverrides: { tenant: false },
    });
  });

  test('a reset clears the ticks only', async () => {
    await resetChecklist(database, record.id);
    expect((await readHousehold(database, record.id)).checklist).toEqual({
      checkedKeys: [],
      flagOverrides: { tenant: false },
    });
  });

  test('another household has its own checklist', async () => {
    expect((await insertProfile(database)).checklist).toEqual({ checkedKeys: [], flagOverrides: {} });
  });
});

describe('household list', () => {
  async function insertRejected(label, noticeDate) {
    const record = await insertLabelled(label);
    const notice = buildNotice({ noticeDate });
    return saveRejectionCase(database, {
      caseId: null,
      profileId: record.id,
      notice,
      review: reviewDecision(record, notice, BUNDLED_PACKS),
    });
  }

  test('running deadlines come first, then outdated results, then the newest', async () => {
    await insertWithResult(buildProfile({}, { label: 'outdated' }), PACK_2026);
    await insertRejected('last day', '2026-10-09');
    await insertRejected('later deadline', '2026-12-01');
    await insertRejected('passed', '2026-10-08');
    const id = await insertRejected('closed', '2026-10-10');
    await saveCaseClosed(database, { id, closed: true });
    expect(await listLabels()).toEqual(['last day', 'later deadline', 'outdated', 'closed', 'passed']);
  });

  test.each([
    ['ㄱㅊ', ['김치가게']],
    ['김ㅊ', ['김치가게']],
    ['가게', ['김치가게']],
    ['치 가'.normalize('NFD'), ['김치가게']],
    ['ㄳ', ['국수 Shop']],
    ['수sHOP', ['국수 Shop']],
    ['*', ['[별*표?]']],
    ['[', ['[별*표?]']],
    ['ㅊㄱㅊ', []],
  ])('searching for %j finds %j', async (searchText, expected) => {
    for (const label of ['김치가게', '국수 Shop', '[별*표?]']) await insertLabelled(label);
    expect(await listLabels({ searchText })).toEqual(expected);
  });
});
