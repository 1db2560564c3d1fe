import { buildVehicle, calculateIncome, MILLION } from '@/test/support/builders';

describe.each([
  { area: 'seoul', basic: 99, homeLimit: 172, netLimit: 143, savingsLimit: 54 },
  { area: 'gyeonggi', basic: 80, homeLimit: 151, netLimit: 125, savingsLimit: 54 },
  { area: 'incheon', basic: 77, homeLimit: 146, netLimit: 120, savingsLimit: 54 },
  { area: 'metroCity', basic: 77, homeLimit: 146, netLimit: 120, savingsLimit: 54 },
  { area: 'elsewhere', basic: 53, homeLimit: 112, netLimit: 91, savingsLimit: 34 },
])('$area', ({ area, basic, homeLimit, netLimit, savingsLimit }) => {
  test.each([
    [0, 0],
    [10_000, 104],
  ])('a home %d over the basic deduction adds %d', (excess, expected) => {
    expect(calculateIncome({ area, home: basic * MILLION + excess })).toBe(expected);
  });

  test.each([
    [0, 0],
    [10_000, 417],
  ])('a home %d over the home limit adds %d more', (excess, expected) => {
    expect(calculateIncome({ area, home: homeLimit * MILLION + excess })).toBe(
      (homeLimit - basic) * 10_400 + expected,
    );
  });

  test.each([
    [0, 0],
    [1, (netLimit - basic) * 10_400],
  ])('when nobody can work, %d over the net limit gives %d', (excess, expected) => {
    expect(calculateIncome({ area, nobodyCanWork: true, home: netLimit * MILLION + excess })).toBe(expected);
  });

  test.each([
    [0, 0],
    [1, 10 * 62_600],
  ])('when nobody can work, %d over the savings limit gives %d', (excess, expected) => {
    // This home leaves 10m of the savings uncovered in the ordinary calculation.
    const home = (basic - (savingsLimit - 5) + 10) * MILLION;
    expect(
      calculateIncome({ area, nobodyCanWork: true, home, financial: savingsLimit * MILLION + excess }),
    ).toBe(expected);
  });
});

function toWon(millionsByField) {
  return Object.fromEntries(
    Object.entries(millionsByField).map(([field, millions]) => [field, millions * MILLION]),
  );
}

test.each([
  ['a deposit counts at 95%', { deposit: 120 }, 15 * 10_400],
  ['a deposit over the home limit is general property', { deposit: 200 }, 73 * 10_400 + 18 * 41_700],
  ['the first 5m of savings is deducted', { home: 99, financial: 5 }, 0],
  ['savings over 5m convert at 6.26%', { home: 99, financial: 6 }, 62_600],
  ['an unused financial deduction offsets nothing', { home: 100, financial: 1 }, 10_400],
  ['long-term savings are deducted', { home: 99, financial: 12, longTermSavings: 3 }, 4 * 62_600],
  ['long-term savings are deducted up to 5m', { home: 99, financial: 12, longTermSavings: 6 }, 2 * 62_600],
  [
    'the deduction comes off the home first',
    { home: 100, other: 2, financial: 8 },
    10_400 + 2 * 41_700 + 3 * 62_600,
  ],
  [
    'debts come off general property before savings',
    { home: 99, other: 2, financial: 8, debts: 3 },
    2 * 62_600,
  ],
  ['debts above all property give 0', { home: 100, debts: 500 }, 0],
])('in Seoul, %s', (_name, millions, expected) => {
  expect(calculateIncome(toWon(millions))).toBe(expected);
});

describe('net property of a Seoul household in which nobody can work', () => {
  test.each([
    ['is reduced by debts', { home: 150, debts: 7 }, 0],
    ['is reduced by long-term savings', { home: 140, financial: 8, longTermSavings: 5 }, 0],
    ['is not reduced by the 5m deduction', { home: 140, financial: 4 }, 41 * 10_400],
  ])('%s', (_name, millions, expected) => {
    expect(calculateIncome({ nobodyCanWork: true, ...toWon(millions) })).toBe(expected);
  });

  test.each([
    [140, 0],
    [141, 42 * 10_400 + 125_100],
  ])('includes a 3m reduced-rate car beside a home of %dm', (home, expected) => {
    const vehicles = [buildVehicle({ cc: 1500, valueKrw: 3 * MILLION, modelYear: 2015 })];
    expect(calculateIncome({ nobodyCanWork: true, home: home * MILLION, vehicles })).toBe(expected);
  });

  test('is converted as usual when there is a full-rate vehicle', () => {
    const vehicles = [buildVehicle({ valueKrw: MILLION })];
    expect(calculateIncome({ nobodyCanWork: true, home: 100 * MILLION, vehicles })).toBe(MILLION + 10_400);
  });
});
