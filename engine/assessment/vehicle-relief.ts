import { removeDominated } from '@/engine/assessment/dominance';
import type { RuleContext, VehicleCondition } from '@/engine/assessment/types';
import {
  checkDisplacement,
  checkMaxSeats,
  checkMinSeats,
  checkMotorcycleDisplacement,
  checkOldAndCheap,
  checkOldOrCheap,
} from '@/engine/assessment/vehicle-conditions';
import type { Household, Vehicle, VehicleBody } from '@/engine/household/types';
import type { VehicleRuleId } from '@/engine/rules/rule-ids';

export type ReliefSlot = 'disability' | 'business' | 'reduced';

/** One way for a vehicle to avoid the full rate. It applies when all `conditions` pass. */
export interface ReliefTest {
  ruleId: VehicleRuleId;
  treatment: 'excluded' | 'reduced';
  /** Null when any number of vehicles can have this relief. */
  slot: ReliefSlot | null;
  conditions: VehicleCondition[];
}

const PASSENGER_VANS: VehicleBody[] = ['smallVan', 'largeVan'];

function listDisabilityTests(vehicle: Vehicle, household: Household, context: RuleContext): ReliefTest[] {
  const limits = context.pack.vehicleRelief.disability;
  const ruleId = 'VEHICLE-DISABILITY';
  if (limits.excludesEveryVehicle) return [{ ruleId, treatment: 'excluded', slot: null, conditions: [] }];

  const tests: ReliefTest[] = [];
  const addTest = (treatment: ReliefTest['treatment'], conditions: VehicleCondition[]): void => {
    tests.push({ ruleId, treatment, slot: 'disability', conditions });
  };
  if (household.severelyDisabled) {
    addTest('excluded', [checkDisplacement(vehicle, limits.maxCc, context)]);
    addTest('reduced', [checkDisplacement(vehicle, limits.severeMaxCc, context)]);
  } else {
    addTest('reduced', [checkDisplacement(vehicle, limits.maxCc, context)]);
  }
  if (vehicle.body === 'smallTruck') addTest('reduced', []);
  if (PASSENGER_VANS.includes(vehicle.body)) {
    addTest('reduced', [
      checkMinSeats(vehicle, limits.vanMinSeats),
      checkMaxSeats(vehicle, limits.vanMaxSeats),
    ]);
  }
  return tests;
}

function listBusinessTests(vehicle: Vehicle, context: RuleContext): ReliefTest[] {
  if (vehicle.body === 'motorcycle') return [];

  const limits = context.pack.vehicleRelief.business;
  const conditions: VehicleCondition[] = [];
  if (vehicle.body === 'car') conditions.push(checkDisplacement(vehicle, limits.maxCc, context));
  if (PASSENGER_VANS.includes(vehicle.body)) conditions.push(checkMinSeats(vehicle, limits.vanMinSeats));
  return [{ ruleId: 'VEHICLE-BUSINESS', treatment: 'excluded', slot: 'business', conditions }];
}

function createReducedRateTest(ruleId: VehicleRuleId, conditions: VehicleCondition[]): ReliefTest {
  return { ruleId, treatment: 'reduced', slot: 'reduced', conditions };
}

function listFamilyTests(vehicle: Vehicle, household: Household, context: RuleContext): ReliefTest[] {
  const { family, oldOrCheap } = context.pack.vehicleRelief;
  const isLargeFamily =
    household.householdSize >= family.minHouseholdSize ||
    (household.childrenUnder18 ?? 0) >= family.minChildren;
  if (!isLargeFamily) return [];

  return [
    createReducedRateTest('VEHICLE-FAMILY', [
      checkDisplacement(vehicle, family.maxCc, context),
      checkMinSeats(vehicle, family.minSeats),
      ...checkOldOrCheap(vehicle, oldOrCheap, context.year),
    ]),
  ];
}

function createOrdinaryCarTest(vehicle: Vehicle, context: RuleContext): ReliefTest {
  const { carTest, year } = context;
  const checkAgeAndValue = carTest.requiresOldAndCheap ? checkOldAndCheap : checkOldOrCheap;
  return {
    ruleId: carTest.ruleId,
    treatment: 'reduced',
    slot: carTest.takesSlot ? 'reduced' : null,
    conditions: [
      checkDisplacement(vehicle, carTest.maxCc, context),
      ...checkAgeAndValue(vehicle, carTest, year),
    ],
  };
}

function listBodyTests(vehicle: Vehicle, household: Household, context: RuleContext): ReliefTest[] {
  const { motorcycle, oldOrCheap } = context.pack.vehicleRelief;
  switch (vehicle.body) {
    case 'car':
      return [...listFamilyTests(vehicle, household, context), createOrdinaryCarTest(vehicle, context)];
    case 'motorcycle':
      return [
        createReducedRateTest('VEHICLE-MOTORCYCLE', [
          checkMotorcycleDisplacement(vehicle, motorcycle.maxCcInclusive),
        ]),
      ];
    case 'lightVan':
    case 'smallVan':
    case 'smallTruck':
      return [
        createReducedRateTest('VEHICLE-COMMERCIAL', checkOldOrCheap(vehicle, oldOrCheap, context.year)),
      ];
    case 'largeVan':
    case 'largeTruck':
      return [];
  }
}

/** Lists the tests of the vehicle's purpose, then those of its body, the most general last. */
export function listReliefTests(vehicle: Vehicle, household: Household, context: RuleContext): ReliefTest[] {
  return [
    ...(vehicle.purpose === 'disabilityUse' ? listDisabilityTests(vehicle, household, context) : []),
    ...(vehicle.purpose === 'business' ? listBusinessTests(vehicle, context) : []),
    ...listBodyTests(vehicle, household, context),
  ];
}

/** True when `left` gives at least the relief of `right` and needs no other slot. */
function isAtLeastAsGood(left: ReliefTest, right: ReliefTest): boolean {
  return (
    (left.slot === null || left.slot === right.slot) &&
    (left.treatment === 'excluded' || right.treatment === 'reduced')
  );
}

/** Keeps the passed tests that are worth choosing between. */
export function selectReliefOptions(tests: ReliefTest[]): ReliefTest[] {
  const passedTests = tests.filter(({ conditions }) => conditions.every(({ passed }) => passed));
  return removeDominated(passedTests, isAtLeastAsGood);
}
