import { parsePastDate } from '@/engine/input/date';
import { getHouseholdSchema } from '@/engine/input/household-schema';
import { parseLabel } from '@/engine/input/label';
import { parseDisplacement, parseModelYear, parseSeatCount } from '@/engine/input/vehicle';
import { buildVehicle, TODAY } from '@/test/support/builders';

const getOutcome = (result) => (result.ok ? result.value : result.error);

test.each([
  ['1,999', 1999],
  ['1999cc', 1999],
  ['1999 CC', 1999],
  ['１９９９㏄', 1999],
  ['', 0],
  ['2.0', 'displacementInLitres'],
  ['2', 'displacementInLitres'],
  ['1.6L', 'displacementInLitres'],
  ['-1999', 'displacementInvalid'],
  ['소나타', 'displacementInvalid'],
])('the displacement %j gives %s', (input, expected) => {
  expect(getOutcome(parseDisplacement(input))).toBe(expected);
});

test.each([
  ['2015', 2015],
  ['2015년식', 2015],
  ['15년식', 2015],
  ['98년식', 1998],
  ['1980', 1980],
  ['2027', 2027],
  ['1979', 'modelYear'],
  ['2028', 'modelYear'],
  ['15', 'modelYear'],
  ['', 'modelYear'],
])('the model year %j gives %s in 2027', (input, expected) => {
  expect(getOutcome(parseModelYear(input, 2027))).toBe(expected);
});

test.each([
  ['7', 7],
  ['7인승', 7],
  ['', null],
  ['7.5', 'seats'],
  ['100', 'seats'],
])('the seat count %j gives %s', (input, expected) => {
  expect(getOutcome(parseSeatCount(input))).toBe(expected);
});

test.each([
  ['2026', '10', '19', '2026-10-19'],
  ['26년', '０１월', ' 9일', '2026-01-09'],
  ['2024', '2', '29', '2024-02-29'],
  ['2027', '1', '7', '2027-01-07'],
  ['2027', '1', '8', 'dateFuture'],
  ['2026', '2', '29', 'dateImpossible'],
  ['2026', '13', '1', 'dateImpossible'],
  ['202', '1', '1', 'dateYear'],
  ['2026', '', '1', 'dateIncomplete'],
])('the date boxes %j %j %j give %s', (year, month, day, expected) => {
  expect(getOutcome(parsePastDate({ year, month, day }, TODAY))).toBe(expected);
});

test.each([
  ['  김치가게 ', '김치가게'],
  ['김치가게'.normalize('NFD'), '김치가게'],
  ['a\0b', 'a b'],
  ['', '우리 집'],
  ['🏠'.repeat(30), '🏠'.repeat(30)],
  ['가'.repeat(31), 'labelTooLong'],
])('the label %j gives %j', (input, expected) => {
  expect(getOutcome(parseLabel(input))).toBe(expected);
});

test.each([
  ['7 members', { householdSize: 7 }, undefined],
  ['8 members', { householdSize: 8 }, 'householdTooLarge'],
  ['a size typed as text', { householdSize: '3명' }, undefined],
  ['no size', { householdSize: undefined }, 'householdSizeRequired'],
  ['7 earners', { householdSize: 7, earners: Array(7).fill({}) }, undefined],
  ['8 earners', { householdSize: 7, earners: Array(8).fill({}) }, 'tooManyEarners'],
  ['10 vehicles', { vehicles: Array(10).fill(buildVehicle()) }, undefined],
  ['11 vehicles', { vehicles: Array(11).fill(buildVehicle()) }, 'tooManyVehicles'],
  ['a car of 0cc', { vehicles: [buildVehicle({ cc: 0 })] }, 'displacementRequired'],
  ['more long-term savings than savings', { financial: 1, longTermSavings: 2 }, 'longTermSavingsTooLarge'],
  ['more children than members', { childrenUnder18: 2 }, 'tooManyChildren'],
  ['a JSON number that looks like grouped digits', { financial: 1.234 }, 'fraction'],
])('a household with %s is validated', (_name, overrides, expectedError) => {
  const parsed = getHouseholdSchema(2027).safeParse({ householdSize: 1, area: 'seoul', ...overrides });
  expect(parsed.error?.issues[0].message).toBe(expectedError);
});
