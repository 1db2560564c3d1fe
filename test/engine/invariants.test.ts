import * as fc from 'fast-check';

import { assessHousehold } from '@/engine/assessment/assess';
import { listRelevantQuestions } from '@/engine/household/questions';
import { assertProperty, householdArbitrary } from '@/test/support/arbitraries';
import { editPack, MILLION, PACK_2026, PACK_2027, TODAY } from '@/test/support/builders';

const getReadings = (household, pack = PACK_2027) => assessHousehold(household, pack, TODAY).readings;
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

test('the rows are whole won and add up to the total', () => {
  assertProperty(householdArbitrary, (household) => {
    for (const { components, recognizedIncome } of getReadings(household)) {
      const amounts = components.map(({ amount }) => amount);
      expect(amounts.every(Number.isInteger)).toBe(true);
      expect(sumValues(amounts)).toBe(recognizedIncome);
    }
  });
});

test('every row cites a rule that the pack has a source for', () => {
  const citedIds = PACK_2027.rules.map(({ id }) => id);
  assertProperty(householdArbitrary, (household) => {
    for (const { ruleIds } of getReadings(household).flatMap(({ components }) => components)) {
      expect(ruleIds).not.toEqual([]);
      expect(citedIds).toEqual(expect.arrayContaining(ruleIds));
    }
  });
});

test.each([
  'earners.earned',
  'earners.business',
  'publicTransfers.amount',
  'vehicles.valueKrw',
  'privateTransfer',
  'propertyIncome',
  'home',
  'deposit',
  'financial',
  'other',
])('more %s never lowers either income', (path) => {
  const [field, rowField] = path.split('.');
  const increaseAmount = (value, increase) =>
    rowField ? value.map((row) => ({ ...row, [rowField]: row[rowField] + increase })) : value + increase;

  const packs = fc.constantFrom(PACK_2026, PACK_2027);
  assertProperty(
    householdArbitrary,
    fc.integer({ min: 1, max: 9 * MILLION }),
    packs,
    (generated, increase, pack) => {
      // The tuition deduction is capped by work income, which makes it the rules' one exception.
      const household = field === 'earners' ? { ...generated, tuition: 0 } : generated;
      const [before] = getReadings(household, pack);
      const [after] = getReadings(
        { ...household, [field]: increaseAmount(household[field], increase) },
        pack,
      );
      expect(after.recognizedIncome).toBeGreaterThanOrEqual(before.recognizedIncome);
      expect(after.medicalIncome).toBeGreaterThanOrEqual(before.medicalIncome);
    },
  );
});

test('an answer that the form would not ask for does not change the result', () => {
  assertProperty(householdArbitrary, (household) => {
    const askedPaths = listRelevantQuestions(household, PACK_2027, TODAY).map(({ path }) => path);
    const keepIfAsked = (path, answer) => (askedPaths.includes(path) ? answer : null);
    const shortened = {
      ...household,
      nobodyCanWork: keepIfAsked('nobodyCanWork', household.nobodyCanWork),
      childrenUnder18: keepIfAsked('childrenUnder18', household.childrenUnder18),
      vehicles: household.vehicles.map((vehicle, index) => ({
        ...vehicle,
        seats: keepIfAsked(`vehicles.${index}.seats`, vehicle.seats),
      })),
    };
    const listTotals = (answers) => getReadings(answers).map(({ recognizedIncome }) => recognizedIncome);
    expect(listTotals(shortened)).toEqual(listTotals(household));
  });
});

describe('a pack with every refinement set to its neutral value', () => {
  const neutralPack = editPack((pack) => {
    const { incomeRules, propertyRules, vehicleRelief } = pack;
    Object.assign(incomeRules, {
      deductsBusinessIncome: false,
      privateTransferAllowanceRate: 0,
      pensionContributionRate: 0,
    });
    Object.assign(propertyRules, {
      homeRate: 0.0417,
      financialRate: 0.0417,
      depositFactor: 1,
      longTermSavingsDeduction: 0,
      deductionCoversVehicles: false,
    });
    for (const group of incomeRules.earnerGroups) Object.assign(group, { fixedKrw: 0, rate: 0.3 });
    for (const transfer of incomeRules.publicTransfers) transfer.allowanceMedianRate = 0;
    for (const limits of propertyRules.regionLimits) Object.assign(limits, { homeKrw: null, noWork: null });
    vehicleRelief.maxVehicles = 0;
    vehicleRelief.disability.excludesEveryVehicle = true;
    pack.alternativeCarTest = null;
  });
  const REGION_MILLIONS = { seoul: 99, gyeonggi: 80, incheon: 77, metroCity: 77, elsewhere: 53 };
  const COUNTED_KINDS = ['basicPension', 'nationalPension', 'otherCounted', 'veteranHonour'];

  /** The simplified formula, in integer units of 1/10,000 won. */
  function calculateSimplifiedIncome({ earners, publicTransfers, vehicles, ...amounts }) {
    const work = earners.map(({ earned, business }) => earned * 7_000 + business * 10_000);
    const transfers = publicTransfers
      .filter(({ kind }) => COUNTED_KINDS.includes(kind))
      .map(({ amount }) => amount * 10_000);
    const assets =
      amounts.home + amounts.deposit + amounts.other + Math.max(0, amounts.financial - 5 * MILLION);
    const conversion = Math.max(0, assets - REGION_MILLIONS[amounts.area] * MILLION - amounts.debts) * 417;
    const cars = vehicles
      .filter(({ purpose }) => purpose !== 'disabilityUse')
      .map(
        ({ cc, valueKrw, modelYear }) =>
          valueKrw * (cc < 1600 && valueKrw < 5 * MILLION && 2027 - modelYear >= 10 ? 417 : 10_000),
      );
    return Math.floor(
      sumValues([...work, ...transfers, amounts.privateTransfer * 10_000, conversion, ...cars]) / 10_000,
    );
  }

  test('gives the simplified formula to the won', () => {
    assertProperty(householdArbitrary, (generated) => {
      const vehicles = generated.vehicles.map((vehicle) => ({ ...vehicle, body: 'car' }));
      const household = { ...generated, vehicles, propertyIncome: 0, medicalCosts: 0, tuition: 0 };
      expect(getReadings(household, neutralPack)).toMatchObject([
        { recognizedIncome: calculateSimplifiedIncome(household) },
      ]);
    });
  });
});
