import { assessHousehold } from '@/engine/assessment/assess';
import { calculateReading, getBenefitStatus } from '@/engine/assessment/reading';
import { replaceAmount } from '@/engine/household/amounts';
import { calculateWagePoints, exploreWhatIf } from '@/engine/what-if';
import { assertProperty, householdArbitrary } from '@/test/support/arbitraries';
import {
  buildHousehold,
  buildObligation,
  buildPension,
  buildProfile,
  buildVehicle,
  calculateReadings,
  MILLION,
  PACK_2027,
  TODAY,
} from '@/test/support/builders';

describe('what-if', () => {
  const exploreNewJob = (profile) => exploreWhatIf(profile, 'general', PACK_2027, TODAY);

  test.each([
    ['wageLimits', 'earned'],
    ['savingsLimits', 'financial'],
  ])('each of %s qualifies and one won more does not', (key, field) => {
    let limitCount = 0;
    assertProperty(householdArbitrary, (generated) => {
      for (const { scenario, [key]: limits } of exploreNewJob(buildProfile({}, { household: generated }))) {
        for (const { type, range } of limits.filter((limit) => limit.range.kind === 'atMost')) {
          const eligibility = [range.amount, range.amount + 1].map((amount) => {
            const household = replaceAmount(
              scenario.household,
              { field, index: scenario.earnerIndex },
              amount,
            );
            return (
              getBenefitStatus(calculateReading(household, scenario.context), type).status === 'eligible'
            );
          });
          expect(eligibility).toEqual([true, false]);
          limitCount += 1;
        }
      }
    });
    expect(limitCount).toBeGreaterThan(200);
  });

  test('one person keeps livelihood up to a wage of 1,250,762 and medical up to 1,094,417', () => {
    // 1,250,762 × 0.7 = 875,533.4, and medical has no general deduction.
    const [{ wageLimits }] = exploreNewJob(buildProfile());
    expect(wageLimits.slice(0, 2).map(({ range }) => range.amount)).toEqual([1_250_762, 1_094_417]);
  });

  test('a wage limit is found when only a wage that pays tuition qualifies', () => {
    // 900,000 + 0.7 × 679,334 − 500,000 = 875,533.8
    const [{ wageLimits }] = exploreNewJob(buildProfile({ ...buildPension(900_000), tuition: 3 * MILLION }));
    expect(wageLimits[0].range).toEqual({ kind: 'atMost', amount: 679_334 });
  });

  test('an unasked work question does not hide the higher savings limit', () => {
    const [{ noWorkSavingsLimits }] = exploreNewJob(buildProfile({ home: 90 * MILLION }));
    expect(noWorkSavingsLimits[0].range).toEqual({ kind: 'atMost', amount: 53 * MILLION });
  });

  test.each([
    ['low', 1_475_540],
    ['high', 1_300_000],
  ])('with a %s obligor, a 1m wage and 300,000 of rent total %d', (obligorBand, total) => {
    const [{ scenario }] = exploreNewJob(
      buildProfile({ monthlyRent: 300_000 }, { obligation: buildObligation({ obligorBand }) }),
    );
    expect(calculateWagePoints(scenario, [MILLION])[0].total).toBe(total);
  });
});

describe('unknown amounts', () => {
  const getLivelihoodRange = ({ benefitStatuses }) => benefitStatuses[0].range;

  test.each([
    // 104m is deducted, and 13,986,166 × 6.26% = 875,533.99.
    ['savings have a ceiling', { financial: null }, { kind: 'atMost', amount: 117_986_166 }],
    // 51m is left before debts, and 20,996,019 × 4.17% = 875,533.99.
    ['debts have a floor', { other: 150 * MILLION, debts: null }, { kind: 'atLeast', amount: 30_003_981 }],
    ['debts do not matter to a household that passes', { debts: null }, { kind: 'always' }],
    ['rent never changes the income test', { monthlyRent: null }, { kind: 'always' }],
    [
      'savings do not matter to a household that is over',
      { ...buildPension(MILLION), financial: null },
      { kind: 'never' },
    ],
    ['several can leave the answer open', { financial: null, debts: null }, { kind: 'depends' }],
    ['several deductions can only help', { medicalCosts: null, debts: null }, { kind: 'always' }],
    [
      'a deduction among several can rescue a household',
      { ...buildPension(MILLION), financial: null, medicalCosts: null },
      { kind: 'depends' },
    ],
    [
      'several cannot rescue a household that is over',
      { ...buildPension(MILLION), financial: null, debts: null },
      { kind: 'never' },
    ],
  ])('%s', (_name, household, expected) => {
    expect(getLivelihoodRange(calculateReadings(household)[0])).toEqual(expected);
  });

  test("a car of unknown value gets each car test's ceiling", () => {
    const readings = calculateReadings({ vehicles: [buildVehicle({ cc: 1999, valueKrw: null })] });
    expect(readings.map((reading) => getLivelihoodRange(reading).amount)).toEqual([875_533, 4_999_999]);
  });

  test('an unknown rent gives the cap as the highest payment', () => {
    expect(calculateReadings({ monthlyRent: null })[0].housing.payment).toBe(381_000);
  });

  test('an unknown rent beside a deposit never exceeds the cap', () => {
    expect(calculateReadings({ monthlyRent: null, deposit: 5 * MILLION })[0].housing.payment).toBe(381_000);
  });

  test('the assessment names each unknown', () => {
    const household = buildHousehold({ earners: [{ earned: null }], debts: null });
    expect(assessHousehold(household, PACK_2027, TODAY).unknowns).toEqual([
      { field: 'earned', index: 0 },
      { field: 'debts' },
    ]);
  });
});
