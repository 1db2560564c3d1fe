import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { evaluateProfile } from '@/engine/evaluate';
import { recommendAction, reviewDecision } from '@/engine/rejection/review';
import {
  buildNotice,
  buildObligation,
  buildPension,
  buildProfile,
  buildVehicle,
  MILLION,
  PACK_2027,
  TODAY,
} from '@/test/support/builders';

const listCauses = (profile, notice) => reviewDecision(profile, buildNotice(notice), BUNDLED_PACKS).causes;
const listCategories = (profile, notice) => listCauses(profile, notice).map(({ category }) => category);
const buildCars = (...values) => ({ vehicles: values.map((valueKrw) => buildVehicle({ valueKrw })) });

describe('causes', () => {
  test('a household that qualifies has none', () => {
    expect(listCauses(buildProfile(buildPension(300_000)))).toEqual([]);
  });

  test('a full-rate vehicle is shown with the total with and without it', () => {
    expect(listCauses(buildProfile({ ...buildPension(300_000), ...buildCars(MILLION) }))).toMatchObject([
      {
        category: 'vehicle',
        isDecisive: true,
        evidence: { incomeWith: 1_300_000, incomeWithout: 300_000, threshold: 875_533 },
      },
    ]);
  });

  test('vehicles that decide only together are one cause', () => {
    expect(listCauses(buildProfile(buildCars(MILLION, 2 * MILLION)))).toMatchObject([
      { isDecisive: true, impact: 3 * MILLION, evidence: { vehicles: [{ index: 0 }, { index: 1 }] } },
    ]);
  });

  test('of two vehicles, the one that decides alone is named', () => {
    expect(listCauses(buildProfile(buildCars(100_000, MILLION)))).toMatchObject([
      { evidence: { vehicles: [{ index: 1 }] } },
    ]);
  });

  test("a vehicle's effect includes the no-work relief that it removes", () => {
    const profile = buildProfile({ nobodyCanWork: true, home: 139 * MILLION, ...buildCars(500_000) });
    expect(listCauses(profile)[0]).toMatchObject({ category: 'vehicle', impact: 500_000 + 40 * 10_400 });
  });

  test('an excludable transfer is shown counted in full and left out', () => {
    const publicTransfers = [
      { kind: 'nationalPension', amount: 600_000 },
      { kind: 'disabilityPension', amount: 400_000 },
    ];
    expect(listCauses(buildProfile({ publicTransfers }))).toMatchObject([
      {
        category: 'publicTransfer',
        isDecisive: true,
        evidence: { incomeWith: MILLION, incomeWithout: 600_000 },
      },
    ]);
  });

  test.each([
    [3_999_999, 0],
    [4 * MILLION, 1],
    [6 * MILLION, 1],
    [6_000_001, 0],
  ])('savings of %d give %d causes that change nothing', (financial, count) => {
    expect(listCauses(buildProfile({ financial }))).toMatchObject(
      Array(count).fill({ category: 'financial', impact: 0 }),
    );
  });

  test.each([
    [{ financial: 200 * MILLION }, 'financial'],
    [{ other: 200 * MILLION }, 'property'],
    [buildPension(MILLION), 'income'],
  ])('the household %j is over because of %s', (household, category) => {
    expect(listCauses(buildProfile(household))).toMatchObject([{ category, isDecisive: true }]);
  });

  test.each([
    ['high', 'livelihood', ['obligation']],
    ['high', 'housing', []],
    ['mid', 'livelihood', []],
    ['mid', 'medical', ['obligation']],
  ])('a %s obligor and a refusal of %s give %j', (obligorBand, benefit, expected) => {
    expect(
      listCategories(buildProfile({}, { obligation: buildObligation({ obligorBand }) }), { benefit }),
    ).toEqual(expected);
  });

  test.each(['householdComposition', 'documents', 'vehicle'])(
    '%s is listed when only the notice names it',
    (noticeCategory) => {
      expect(listCauses(buildProfile(), { noticeCategory })).toMatchObject([
        { category: noticeCategory, isSupported: false },
      ]);
    },
  );
});

describe('ranking', () => {
  const publicTransfers = [
    { kind: 'nationalPension', amount: 400_000 },
    { kind: 'childAllowance', amount: 2 * MILLION },
  ];
  const profile = buildProfile({ publicTransfers, financial: 5 * MILLION, ...buildCars(600_000) });

  test('decisive causes come first, and each group is ordered by size', () => {
    expect(listCategories(profile)).toEqual(['vehicle', 'income', 'publicTransfer', 'financial']);
  });

  test("the notice's own category comes before decisive causes", () => {
    expect(listCategories(profile, { noticeCategory: 'financial' })[0]).toBe('financial');
  });
});

test.each([
  [850_000, 850_000, { noticeDate: '2026-10-19' }, 'reapply'],
  [850_000, 850_000, { noticeDate: '2027-01-04', decisionDate: '2026-12-30' }, 'reapply'],
  [850_000, 850_000, { noticeDate: '2027-01-04', decisionDate: '2027-01-02' }, 'both'],
  [800_000, MILLION, { noticeDate: '2026-10-19' }, 'appeal'],
  [MILLION, MILLION, { noticeDate: '2026-10-19' }, 'askOffice'],
])(
  'a pension of %d then and %d now, with the notice %j, gives %s',
  (incomeThen, incomeNow, notice, expected) => {
    const review = reviewDecision(buildProfile(buildPension(incomeThen)), buildNotice(notice), BUNDLED_PACKS);
    const [verdictToday] = evaluateProfile(buildProfile(buildPension(incomeNow)), PACK_2027, TODAY).verdicts;
    expect(recommendAction(review.verdict, verdictToday)).toBe(expected);
  },
);
