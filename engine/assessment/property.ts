import {
  convertAssets,
  type AssetConversion,
  type VehicleTotals,
} from '@/engine/assessment/asset-conversion';
import type { ExactComponent, RuleContext, VehicleTreatment } from '@/engine/assessment/types';
import { listAllocations, type Allocation } from '@/engine/assessment/vehicle-allocation';
import { listReliefTests, selectReliefOptions, type ReliefTest } from '@/engine/assessment/vehicle-relief';
import type { Household, Vehicle } from '@/engine/household/types';
import { applyRate, toExact, type ExactWon } from '@/engine/money';
import type { RulesPack } from '@/engine/rules/schema';

export interface AssessedProperty {
  components: ExactComponent[];
  total: ExactWon;
}

interface Candidate {
  allocation: Allocation;
  vehicleTotals: VehicleTotals;
  conversion: AssetConversion;
  total: ExactWon;
}

function getVehicleRate(treatment: VehicleTreatment, { vehicleRules }: RulesPack): number {
  return { excluded: 0, reduced: vehicleRules.relaxedRate, full: vehicleRules.generalRate }[treatment];
}

function sumVehicles(vehicles: Vehicle[], allocation: Allocation): VehicleTotals {
  const totals = { reducedRateValue: 0, fullRateValue: 0, fullRateCount: 0 };
  allocation.forEach((relief, index) => {
    if (relief === null) {
      totals.fullRateValue += vehicles[index].valueKrw;
      totals.fullRateCount += 1;
    } else if (relief.treatment === 'reduced') {
      totals.reducedRateValue += vehicles[index].valueKrw;
    }
  });
  return totals;
}

function evaluateAllocation(household: Household, allocation: Allocation, pack: RulesPack): Candidate {
  const vehicleTotals = sumVehicles(household.vehicles, allocation);
  const conversion = convertAssets(household, vehicleTotals, pack);
  const total =
    conversion.assets.amount +
    conversion.vehicleOffset.amount +
    applyRate(toExact(vehicleTotals.reducedRateValue), getVehicleRate('reduced', pack)) +
    applyRate(toExact(vehicleTotals.fullRateValue), getVehicleRate('full', pack));
  return { allocation, vehicleTotals, conversion, total };
}

/** Lowest total first. Ties go to the allocation that relieves more vehicles, then excludes more. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    Number(left.total - right.total) ||
    left.vehicleTotals.fullRateCount - right.vehicleTotals.fullRateCount ||
    left.vehicleTotals.reducedRateValue - right.vehicleTotals.reducedRateValue
  );
}

function createVehicleComponent(
  vehicle: Vehicle,
  index: number,
  relief: ReliefTest | null,
  tests: ReliefTest[],
  pack: RulesPack,
): ExactComponent {
  const treatment = relief?.treatment ?? 'full';
  const ruleId = relief?.ruleId ?? 'VEHICLE-FULL';
  const rate = getVehicleRate(treatment, pack);
  const isOverVehicleLimit = relief === null && selectReliefOptions(tests).length > 0;
  const failedTest = relief === null && !isOverVehicleLimit ? tests.at(-1) : undefined;
  return {
    label: 'vehicle',
    amount: applyRate(toExact(vehicle.valueKrw), rate),
    ruleIds: failedTest ? [ruleId, failedTest.ruleId] : [ruleId],
    operands: {
      index,
      body: vehicle.body,
      value: vehicle.valueKrw,
      rate,
      treatment,
      ruleId,
      isOverVehicleLimit,
      failedConditions: failedTest?.conditions.filter(({ passed }) => !passed) ?? [],
    },
  };
}

/** Converts property to monthly income, with the vehicle relief allocated so that the total is lowest. */
export function assessProperty(household: Household, context: RuleContext): AssessedProperty {
  const { vehicles } = household;
  const { pack } = context;
  const testsByVehicle = vehicles.map((vehicle) => listReliefTests(vehicle, household, context));
  const allocations = listAllocations(vehicles, testsByVehicle.map(selectReliefOptions), pack.vehicleRelief);
  const { allocation, conversion, total } = allocations
    .map((candidate) => evaluateAllocation(household, candidate, pack))
    .reduce((best, candidate) => (compareCandidates(candidate, best) < 0 ? candidate : best));

  const components = [
    conversion.assets,
    ...vehicles.map((vehicle, index) =>
      createVehicleComponent(vehicle, index, allocation[index], testsByVehicle[index], pack),
    ),
  ];
  if (conversion.vehicleOffset.amount < 0n) components.push(conversion.vehicleOffset);
  return { components, total };
}
