import * as fc from 'fast-check';

import {
  AREAS,
  EARNER_GROUPS,
  TRANSFER_KINDS,
  VEHICLE_BODIES,
  VEHICLE_PURPOSES,
} from '@/engine/household/types';
import { MILLION } from '@/test/support/builders';

export const SEED = 20270107;

/** Runs a seeded property. The last argument is the predicate. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: SEED, numRuns: 300 });
}

/** Half of the values are 0, as in real households. */
function createAmountArbitrary(max) {
  return fc.oneof(fc.constant(0), fc.noBias(fc.integer({ min: 1, max })));
}

const vehicleArbitrary = fc.record({
  body: fc.oneof(fc.constant('car'), fc.constantFrom(...VEHICLE_BODIES)),
  purpose: fc.constantFrom(...VEHICLE_PURPOSES),
  cc: fc.constantFrom(125, 260, 261, 998, 1599, 1600, 1999, 2000, 2499, 2500, 3300),
  electricSize: fc.constant(null),
  valueKrw: fc.noBias(fc.integer({ min: 0, max: 9 * MILLION })),
  modelYear: fc.integer({ min: 2008, max: 2026 }),
  firstRegistrationYear: fc.constant(null),
  seats: fc.constantFrom(2, 5, 7, 11, 15, 16),
});

const earnerArbitrary = fc.record({
  groups: fc.subarray([...EARNER_GROUPS], { minLength: 1 }),
  earned: createAmountArbitrary(2 * MILLION),
  business: createAmountArbitrary(MILLION),
});

export const householdArbitrary = fc
  .record({
    householdSize: fc.integer({ min: 1, max: 7 }),
    area: fc.constantFrom(...AREAS),
    severelyDisabled: fc.boolean(),
    childrenUnder18: fc.integer({ min: 0, max: 3 }),
    nobodyCanWork: fc.boolean(),
    privateTransferIsRegular: fc.constant(true),
    earners: fc.array(earnerArbitrary, { maxLength: 3 }),
    publicTransfers: fc.array(
      fc.record({ kind: fc.constantFrom(...TRANSFER_KINDS), amount: createAmountArbitrary(800_000) }),
      { maxLength: 3 },
    ),
    privateTransfer: createAmountArbitrary(1.5 * MILLION),
    propertyIncome: createAmountArbitrary(300_000),
    medicalCosts: createAmountArbitrary(500_000),
    pensionContribution: createAmountArbitrary(200_000),
    tuition: createAmountArbitrary(5 * MILLION),
    home: createAmountArbitrary(200 * MILLION),
    deposit: createAmountArbitrary(80 * MILLION),
    monthlyRent: createAmountArbitrary(1.5 * MILLION),
    financial: createAmountArbitrary(60 * MILLION),
    longTermSavings: createAmountArbitrary(8 * MILLION),
    other: createAmountArbitrary(40 * MILLION),
    debts: createAmountArbitrary(60 * MILLION),
    vehicles: fc.array(vehicleArbitrary, { maxLength: 3 }),
  })
  .map((household) => ({
    ...household,
    childrenUnder18: Math.min(household.childrenUnder18, household.householdSize),
    longTermSavings: Math.min(household.longTermSavings, household.financial),
  }));
