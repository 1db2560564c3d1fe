import { selectHeadline } from '@/engine/assessment/verdict';
import { evaluateProfile } from '@/engine/evaluate';
import { listOtherSupport } from '@/engine/other-support';
import {
  buildObligation,
  buildPension,
  buildProfile,
  buildVehicle,
  MILLION,
  PACK_2027,
  TODAY,
} from '@/test/support/builders';

const DISPUTED_CAR = buildVehicle({ cc: 1999, valueKrw: 4 * MILLION });

test.each([
  ['no income', buildProfile(), 'eligible', ['livelihood', 'medical', 'housing']],
  [
    'a pupil',
    buildProfile(buildPension(1_350_000), { flags: { schoolChild: true } }),
    'eligible',
    ['education'],
  ],
  ['no pupil', buildProfile(buildPension(1_350_000)), 'close', ['housing']],
  [
    'a high obligor',
    buildProfile({}, { obligation: buildObligation({ obligorBand: 'high' }) }),
    'eligible',
    ['housing'],
  ],
  [
    'a disputed car',
    buildProfile({ vehicles: [DISPUTED_CAR] }),
    'dependsOnCar',
    ['livelihood', 'medical', 'housing'],
  ],
  [
    'unknown savings',
    buildProfile({ ...buildPension(1_200_000), financial: null }),
    'dependsOnUnknown',
    ['housing'],
  ],
  ['a high income', buildProfile(buildPension(3 * MILLION)), 'not', []],
])('the headline for a household with %s', (_name, profile, kind, benefits) => {
  expect(selectHeadline(evaluateProfile(profile, PACK_2027, TODAY).verdicts)).toEqual({ kind, benefits });
});

test('an undone obligation check is not a "no"', () => {
  expect(evaluateProfile(buildProfile(), PACK_2027, TODAY).verdicts[0]).toMatchObject({
    obligation: 'unchecked',
    mayQualify: true,
  });
});

// 50% of the one-person median is 1,368,021, and 75% is 2,052,031.5.
test.each([
  [buildPension(1_368_021), ['nearPoverty', 'emergency']],
  [buildPension(1_368_022), ['emergency']],
  [{ earners: [{ earned: 2_052_032 }] }, ['emergency']],
  [{ earners: [{ earned: 2_052_033 }] }, []],
  [{ vehicles: [buildVehicle()] }, ['emergency']],
])('the household %j is shown %j', (household, expected) => {
  const { assessment } = evaluateProfile(buildProfile(household), PACK_2027, TODAY);
  expect(listOtherSupport(assessment, PACK_2027).map(({ name }) => name)).toEqual(expected);
});
