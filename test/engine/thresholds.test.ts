import { BENEFIT_TYPES } from '@/engine/benefits';
import { getThreshold } from '@/engine/rules/lookup';
import { buildPension, calculateReadings, PACK_2026, PACK_2027 } from '@/test/support/builders';

test.each([
  [1, [875_533, 1_094_417, 1_313_300, 1_368_021]],
  [2, [1_433_806, 1_792_258, 2_150_710, 2_240_323]],
  [3, [1_829_789, 2_287_236, 2_744_684, 2_859_046]],
  [4, [2_217_563, 2_771_954, 3_326_345, 3_464_943]],
  [5, [2_580_166, 3_225_208, 3_870_249, 4_031_510]],
  [6, [2_921_344, 3_651_680, 4_382_016, 4_564_601]],
  [7, [3_248_853, 4_061_066, 4_873_279, 5_076_333]],
])('the 2027 thresholds for size %d match 고시 제2026-157호', (size, expected) => {
  expect(BENEFIT_TYPES.map((type) => getThreshold(PACK_2027, size, type))).toEqual(expected);
});

test('the 2026 livelihood threshold for one person is 820,556', () => {
  expect(getThreshold(PACK_2026, 1, 'livelihood')).toBe(820_556);
});

test.each([
  [875_533, 'eligible'],
  [875_534, 'close'],
  [919_309, 'close'],
  [919_310, 'not'],
])('one person on %d is %s for livelihood', (income, expected) => {
  expect(calculateReadings(buildPension(income))[0].benefitStatuses[0].status).toBe(expected);
});

test('a wage earner can pass livelihood and fail medical', () => {
  const [livelihood, medical] = calculateReadings({ earners: [{ earned: 1_200_000 }] })[0].benefitStatuses;
  expect([livelihood.status, medical.status]).toEqual(['eligible', 'not']);
});
