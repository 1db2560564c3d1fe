import { buildPension, calculateIncome, calculateReadings, MILLION } from '@/test/support/builders';

describe('earned deduction', () => {
  test.each([
    [['general'], 700_000, 490_000, 700_000],
    [['youth'], 600_000, 0, 0],
    [['youth'], 600_010, 7, 7],
    [['seniorOrDisabled'], 200_000, 0, 0],
    [['seniorOrDisabled'], 200_010, 7, 7],
    [['vocationalRehab'], 200_000, 0, 0],
    [['vocationalRehab'], MILLION, 400_000, 400_000],
    [['pregnantOrProgramme'], MILLION, 700_000, 700_000],
    [['youth', 'vocationalRehab'], MILLION, 280_000, 280_000],
    [['youth', 'vocationalRehab'], 2 * MILLION, 900_000, 900_000],
  ])('%j on %d counts %d, and %d for medical', (groups, earned, recognizedIncome, medicalIncome) => {
    expect(calculateReadings({ earners: [{ groups, earned }] })[0]).toMatchObject({
      recognizedIncome,
      medicalIncome,
    });
  });

  test('wages and business income share one deduction', () => {
    expect(calculateIncome({ earners: [{ group: 'youth', earned: 500_000, business: 500_000 }] })).toBe(
      280_000,
    );
  });

  test('each earner has a deduction of their own', () => {
    expect(
      calculateIncome({ householdSize: 2, earners: Array(2).fill({ group: 'youth', earned: 700_000 }) }),
    ).toBe(140_000);
  });

  test('fractions are added before the total is rounded down', () => {
    // 3 × 0.7 = 2.1
    expect(calculateIncome({ householdSize: 3, earners: Array(3).fill({ earned: 1 }) })).toBe(2);
  });
});

describe('transfers', () => {
  test.each(['basicPension', 'nationalPension', 'otherCounted'])('%s counts in full', (kind) => {
    expect(calculateIncome(buildPension(350_000, kind))).toBe(350_000);
  });

  test.each([
    'disabilityPension',
    'disabilityAllowance',
    'singleParentSupport',
    'childAllowance',
    'otherExcluded',
  ])('%s does not count', (kind) => {
    expect(calculateIncome(buildPension(2 * MILLION, kind))).toBe(0);
  });

  // 20% of the one-person median of 2,736,042, whatever the household's size.
  test.each([
    [547_208, 0],
    [547_209, 1],
  ])('참전명예수당 of %d counts %d', (amount, expected) => {
    expect(calculateIncome({ householdSize: 4, ...buildPension(amount, 'veteranHonour') })).toBe(expected);
  });

  // 15% of the median is 410,406.3 for one person and 672,096.75 for two, each rounded half up.
  test.each([
    [1, 410_406, 0],
    [1, 410_407, 1],
    [2, 672_097, 0],
    [2, 672_098, 1],
  ])('in a household of %d, gifts of %d count %d', (householdSize, privateTransfer, expected) => {
    expect(calculateIncome({ householdSize, privateTransfer })).toBe(expected);
  });

  test('irregular gifts do not count', () => {
    expect(calculateIncome({ privateTransfer: MILLION, privateTransferIsRegular: false })).toBe(0);
  });

  test('property income counts in full', () => {
    expect(calculateIncome({ propertyIncome: 123_456 })).toBe(123_456);
  });
});

describe('expenses', () => {
  test.each([
    ['medical costs in full', { medicalCosts: 120_000 }, 380_000],
    ['75% of the pension contribution', { pensionContribution: 100_000 }, 425_000],
    ['a sixth of tuition', { tuition: 1_800_000, earners: [{ earned: MILLION }] }, 900_000],
    ['tuition only up to work income', { tuition: 1_800_000, earners: [{ earned: 100_000 }] }, 470_000],
    ['no tuition without work income', { tuition: 1_800_000 }, 500_000],
  ])('a pension of 500,000 is reduced by %s', (_name, expenses, expected) => {
    expect(calculateIncome({ ...buildPension(500_000), ...expenses })).toBe(expected);
  });

  test('expenses above income do not offset property', () => {
    const [reading] = calculateReadings({
      ...buildPension(100_000),
      medicalCosts: 500_000,
      other: 100 * MILLION,
    });
    expect(reading).toMatchObject({ recognizedIncome: 41_700, medicalIncome: 41_700 });
  });
});
