import { buildPension, buildVehicle, calculateReadings, MILLION, PACK_2026 } from '@/test/support/builders';

// Households that the Ministry of Health and Welfare published. "p.N" is a page of its handbook,
// 2026 국민기초생활보장 사업안내.

const WORK_CAR = buildVehicle({ cc: 1998, modelYear: 2021, purpose: 'business' });
const FAMILY_CAR = buildVehicle({ cc: 2151, valueKrw: 4_500_000, modelYear: 2016, seats: 7 });

test.each([
  [
    'p.165: a home and land',
    { area: 'metroCity', home: 166 * MILLION, other: 30 * MILLION },
    { recognizedIncome: 2_802_600 },
  ],
  [
    'p.166: a work vehicle',
    { area: 'metroCity', home: 78 * MILLION, vehicles: [WORK_CAR] },
    { recognizedIncome: 10_400 },
  ],
  [
    'p.49: a working son kept in the household',
    { householdSize: 2, earners: [{ group: 'youth', earned: 900_000 }], monthlyRent: 300_000 },
    {
      recognizedIncome: 210_000,
      livelihoodPayment: 1_133_780,
      housing: { payment: 300_000 },
      isEligible: { medical: true },
    },
  ],
  [
    'p.49: the son counted apart',
    { monthlyRent: 300_000 },
    {
      recognizedIncome: 0,
      livelihoodPayment: 820_560,
      housing: { payment: 300_000 },
      isEligible: { medical: true },
    },
  ],
  ['p.119: gifts under 15% of the median', { privateTransfer: 200_000 }, { recognizedIncome: 0 }],
  ['p.238–239: the payment', buildPension(150_000), { livelihoodPayment: 670_560 }],
  [
    'p.68, 71: four people on 2.2m',
    { householdSize: 4, ...buildPension(2_200_000) },
    { isEligible: { medical: true } },
  ],
  [
    'p.68, 71: three people on 2.2m',
    { householdSize: 3, ...buildPension(2_200_000) },
    { isEligible: { medical: false } },
  ],
  [
    'press release of 2025-07-31: a young earner',
    { earners: [{ group: 'youth', earned: MILLION }] },
    { recognizedIncome: 280_000, isEligible: { livelihood: true } },
  ],
  [
    'press release of 2025-07-31: two children and a seven-seater',
    { householdSize: 4, childrenUnder18: 2, vehicles: [FAMILY_CAR], ...buildPension(1_500_000) },
    { isEligible: { livelihood: true } },
  ],
  [
    'press release of 2023-09-19: a work car',
    { householdSize: 4, vehicles: [WORK_CAR], ...buildPension(1_330_000) },
    { recognizedIncome: 1_330_000 },
  ],
])('%s', (_source, household, expected) => {
  const [reading] = calculateReadings(household, PACK_2026, '2026-06-01');
  const isEligible = Object.fromEntries(
    reading.benefitStatuses.map(({ type, status }) => [type, status === 'eligible']),
  );
  expect({ ...reading, isEligible }).toMatchObject(expected);
});
