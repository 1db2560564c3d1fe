import { listVehicleComponents } from '@/engine/assessment/reading';
import {
  buildVehicle,
  calculateIncome,
  calculateReadings,
  MILLION,
  PACK_2026,
  PACK_2027,
} from '@/test/support/builders';

// The 2026 pack has only the handbook's car test. Ages are counted to 2027 throughout.
function listTreatments(vehicles, { pack = PACK_2026, ...household } = {}) {
  const [reading] = calculateReadings({ ...household, vehicles: vehicles.map(buildVehicle) }, pack);
  return listVehicleComponents(reading).map(({ operands }) => operands.treatment);
}

const SMALL_OLD_CAR = { cc: 1599, valueKrw: 4_999_999, modelYear: 2017 };
const ELECTRIC = { cc: 0, electricSize: 'midSizeOrSmaller' };

test.each([
  [{}, 'reduced'],
  [{ cc: 1600 }, 'full'],
  [{ valueKrw: 5 * MILLION }, 'full'],
  [{ modelYear: 2018 }, 'full'],
  [{ modelYear: 2018, firstRegistrationYear: 2017 }, 'reduced'],
  [{ firstRegistrationYear: 2018 }, 'reduced'],
  [ELECTRIC, 'full'],
])('under the 2027 car test, a small old cheap car with %j is %s', (changes, expected) => {
  expect(listTreatments([{ ...SMALL_OLD_CAR, ...changes }], { pack: PACK_2027 })).toEqual([expected]);
});

test.each([
  [{ cc: 1999, modelYear: 2017 }, 'reduced'],
  [{ cc: 1999, valueKrw: 4_999_999 }, 'reduced'],
  [{ cc: 1999, valueKrw: 5 * MILLION, modelYear: 2018 }, 'full'],
  [{ ...SMALL_OLD_CAR, cc: 2000 }, 'full'],
  [{ ...ELECTRIC, modelYear: 2017 }, 'reduced'],
  [{ cc: 0, electricSize: 'large', modelYear: 2017 }, 'full'],
  [{ body: 'smallTruck', modelYear: 2017 }, 'reduced'],
  [{ body: 'smallVan', valueKrw: 4_999_999 }, 'reduced'],
  [{ body: 'smallVan', valueKrw: 5 * MILLION, modelYear: 2018 }, 'full'],
  [{ body: 'largeTruck', modelYear: 2010 }, 'full'],
  [{ body: 'motorcycle', cc: 260 }, 'reduced'],
  [{ ...SMALL_OLD_CAR, body: 'motorcycle', cc: 261 }, 'full'],
])('under the handbook, an everyday vehicle %j is %s', (vehicle, expected) => {
  expect(listTreatments([vehicle])).toEqual([expected]);
});

test.each([
  [{ cc: 1999 }, 'excluded'],
  [{ cc: 2000 }, 'full'],
  [ELECTRIC, 'excluded'],
  [{ body: 'smallTruck' }, 'excluded'],
  [{ body: 'largeTruck' }, 'excluded'],
  [{ body: 'lightVan' }, 'excluded'],
  [{ body: 'smallVan', seats: 11 }, 'excluded'],
  [{ body: 'smallVan', seats: 10 }, 'full'],
  [{ body: 'smallVan', seats: 10, modelYear: 2017 }, 'reduced'],
  [{ body: 'motorcycle', cc: 125 }, 'reduced'],
])('a work vehicle %j is %s', (vehicle, expected) => {
  expect(listTreatments([{ ...vehicle, purpose: 'business' }])).toEqual([expected]);
});

test.each([
  [{ cc: 1999 }, true, 'excluded'],
  [{ cc: 2000 }, true, 'reduced'],
  [{ cc: 2499 }, true, 'reduced'],
  [{ cc: 2500 }, true, 'full'],
  [{ cc: 1999 }, false, 'reduced'],
  [{ cc: 2000 }, false, 'full'],
  [{ body: 'smallTruck' }, false, 'reduced'],
  [{ body: 'largeTruck' }, false, 'full'],
  [{ body: 'smallVan', seats: 10 }, false, 'full'],
  [{ body: 'smallVan', seats: 11 }, false, 'reduced'],
  [{ body: 'largeVan', seats: 15 }, false, 'reduced'],
  [{ body: 'largeVan', seats: 16 }, false, 'full'],
])('a disability vehicle %j with severelyDisabled=%s is %s', (vehicle, severelyDisabled, expected) => {
  expect(listTreatments([{ ...vehicle, purpose: 'disabilityUse' }], { severelyDisabled })).toEqual([
    expected,
  ]);
});

test.each([
  [{ householdSize: 6 }, {}, 'reduced'],
  [{ householdSize: 5, childrenUnder18: 1 }, {}, 'full'],
  [{ householdSize: 3, childrenUnder18: 2 }, {}, 'reduced'],
  [{ householdSize: 6 }, { cc: 2500 }, 'full'],
  [{ householdSize: 6 }, { seats: 6 }, 'full'],
  [{ householdSize: 6 }, { modelYear: 2018 }, 'full'],
])('in the household %j, an old seven-seater with %j is %s', (household, changes, expected) => {
  expect(listTreatments([{ cc: 2499, seats: 7, modelYear: 2017, ...changes }], household)).toEqual([
    expected,
  ]);
});

describe('relief slots', () => {
  const createCar = (millions, purpose = 'general') => ({
    cc: 1500,
    modelYear: 2010,
    valueKrw: millions * MILLION,
    purpose,
  });
  const createMotorcycle = (millions) => ({ body: 'motorcycle', cc: 125, valueKrw: millions * MILLION });

  test.each([
    ['the one reduced-rate slot goes to the dearer car', [createCar(1), createCar(3)], ['full', 'reduced']],
    [
      'a second work car falls back to the reduced rate',
      [createCar(1, 'business'), createCar(3, 'business')],
      ['reduced', 'excluded'],
    ],
    [
      'a disability car leaves the reduced-rate slot free',
      [createCar(1, 'disabilityUse'), createCar(3)],
      ['reduced', 'reduced'],
    ],
    [
      'at most two vehicles get relief',
      [createCar(2, 'disabilityUse'), createCar(1, 'business'), createCar(3)],
      ['reduced', 'full', 'reduced'],
    ],
    [
      'two motorcycles take no slot',
      [createMotorcycle(1), createMotorcycle(2), createCar(3), createCar(3, 'business')],
      ['reduced', 'reduced', 'reduced', 'excluded'],
    ],
    [
      'a third motorcycle competes for the slot',
      [createMotorcycle(2), createMotorcycle(1), createMotorcycle(2), createCar(3)],
      ['reduced', 'full', 'reduced', 'reduced'],
    ],
  ])('%s', (_name, vehicles, expected) => {
    expect(listTreatments(vehicles)).toEqual(expected);
  });

  test('the 2027 car test relieves any number of cars', () => {
    expect(
      listTreatments(
        [1, 2, 3].map((value) => createCar(value)),
        { pack: PACK_2027 },
      ),
    ).toEqual(Array(3).fill('reduced'));
  });
});

describe('conversion', () => {
  const vehicles = [buildVehicle({ cc: 1500, valueKrw: 3 * MILLION, modelYear: 2015 })];

  test('a further row takes off what the unused basic deduction covers', () => {
    expect(calculateReadings({ home: 98 * MILLION, vehicles })[0].components.slice(-2)).toMatchObject([
      { label: 'vehicle', amount: 125_100 },
      { label: 'vehicleOffset', amount: -41_700 },
    ]);
  });

  test('a reduced-rate car uses the deduction before savings do', () => {
    expect(calculateIncome({ home: 96 * MILLION, financial: 8 * MILLION, vehicles })).toBe(3 * 62_600);
  });

  test('nothing offsets a full-rate vehicle', () => {
    expect(calculateIncome({ debts: 50 * MILLION, vehicles: [buildVehicle()] })).toBe(10 * MILLION);
  });

  test.each([
    [1500, [0]],
    [1999, [4 * MILLION, 0]],
    [2000, [4 * MILLION]],
  ])('an old %dcc car has the readings %j', (cc, expected) => {
    const readings = calculateReadings({
      vehicles: [buildVehicle({ cc, valueKrw: 4 * MILLION, modelYear: 2015 })],
    });
    expect(readings.map(({ recognizedIncome }) => recognizedIncome)).toEqual(expected);
  });

  test('a full-rate row names only the conditions that failed', () => {
    const [reading] = calculateReadings({ vehicles: [buildVehicle({ ...SMALL_OLD_CAR, cc: 1800 })] });
    expect(listVehicleComponents(reading)[0].operands.failedConditions).toEqual([
      { name: 'displacement', passed: false, actual: 1800, limit: 1600 },
    ]);
  });
});
