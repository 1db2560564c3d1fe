import { buildPension, calculateReadings, MILLION, PACK_2026, PACK_2027 } from '@/test/support/builders';

test.each([
  [0, 875_540],
  [350_000, 525_540],
  [875_523, 10],
  [875_532, 10],
  [875_533, 0],
  [875_534, 0],
])('one person on %d gets a livelihood payment of %d', (income, expected) => {
  expect(calculateReadings(buildPension(income))[0].livelihoodPayment).toBe(expected);
});

test.each([
  ['is the actual rent under the cap', 0, { monthlyRent: 300_000 }, 300_000],
  ['adds 4% a year of the deposit, rounded up', 0, { monthlyRent: 300_000, deposit: 5 * MILLION }, 316_670],
  ['is 0 without rent', 0, {}, 0],
  ['is at least 10,000', 0, { monthlyRent: 1 }, 10_000],
  ['is the cap at five times the cap', 0, { monthlyRent: 1_905_000 }, 381_000],
  ['is 10,000 over five times the cap', 0, { monthlyRent: 1_905_001 }, 10_000],
  ['is whole at the livelihood threshold', 875_533, { monthlyRent: 300_000 }, 300_000],
  ['loses 30% of income over the livelihood threshold', 975_533, { monthlyRent: 300_000 }, 270_000],
  ['is the minimum when the own share exceeds the rent', 1_313_300, { monthlyRent: 100_000 }, 10_000],
  ['is 0 over the housing threshold', 1_313_301, { monthlyRent: 300_000 }, 0],
])('the housing payment %s', (_name, income, rent, expected) => {
  expect(calculateReadings({ ...buildPension(income), ...rent })[0].housing.payment).toBe(expected);
});

describe.each([
  [1, [381, 313, 259, 234], [369, 300, 247, 212]],
  [2, [431, 352, 291, 265], [414, 335, 275, 238]],
  [3, [514, 422, 347, 318], [492, 401, 327, 283]],
  [4, [596, 488, 403, 369], [571, 463, 381, 329]],
  [5, [618, 505, 418, 382], [591, 479, 394, 340]],
  [6, [731, 599, 492, 452], [699, 568, 463, 402]],
  [7, [731, 599, 492, 452], [699, 568, 463, 402]],
])('rent caps for size %d', (householdSize, caps2027, caps2026) => {
  test.each([
    [2027, PACK_2027, caps2027],
    [2026, PACK_2026, caps2026],
  ])('match the %d table', (_year, pack, [zone1, zone2, zone3, zone4]) => {
    const thousands = ['seoul', 'gyeonggi', 'incheon', 'metroCity', 'elsewhere'].map(
      (area) =>
        calculateReadings({ householdSize, area, monthlyRent: MILLION }, pack)[0].housing.payment / 1000,
    );
    expect(thousands).toEqual([zone1, zone2, zone2, zone3, zone4]);
  });
});

test.each([
  [875_533, 1],
  [875_534, 0.9],
  [1_094_417, 0.9],
  [1_094_418, 0.8],
  [1_313_300, 0.8],
  [1_313_301, null],
])('an owner on %d has repairs covered at %s', (income, expected) => {
  expect(calculateReadings({ ...buildPension(income), home: 50 * MILLION })[0].housing.repairRate).toBe(
    expected,
  );
});
