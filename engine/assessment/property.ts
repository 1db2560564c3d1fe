import { convertAssets, type AssetConversion } from '@/engine/assessment/asset-conversion';
import type { ExactComponent, RuleContext, VehicleTreatment } from '@/engine/assessment/types';
import {
  planVehicleRelief,
  type ReliefCandidate,
  type ReliefPlan,
} from '@/engine/assessment/vehicle-allocation';
import { selectReliefOptions, type ReliefTest } from '@/engine/assessment/vehicle-relief';
import type { Household, Vehicle } from '@/engine/household/types';
import { multiplyWon, type ExactWon } from '@/engine/money';
import type { RulesPack } from '@/engine/rules/schema';

export interface AssessedProperty {
  components: ExactComponent[];
  total: ExactWon;
}

interface EvaluatedCandidate {
  candidate: ReliefCandidate;
  conversion: AssetConversion;
  total: ExactWon;
}

function getVehicleRate(treatment: VehicleTreatment, { vehicleRules }: RulesPack): number {
  return { excluded: 0, reduced: vehicleRules.relaxedRate, full: vehicleRules.generalRate }[treatment];
}

function evaluateCandidate(
  household: Household,
  candidate: ReliefCandidate,
  pack: RulesPack,
): EvaluatedCandidate {
  const conversion = convertAssets(household, candidate, pack);
  const total =
    conversion.assets.amount +
    conversion.vehicleOffset.amount +
    multiplyWon(candidate.reducedRateValue, pack.vehicleRules.relaxedRate) +
    multiplyWon(candidate.fullRateValue, pack.vehicleRules.generalRate);
  return { candidate, conversion, total };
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
    amount: multiplyWon(vehicle.valueKrw, rate),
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
export function assessProperty(
  household: Household,
  context: RuleContext,
  plan: ReliefPlan = planVehicleRelief(household, context),
): AssessedProperty {
  const { pack } = context;
  const { candidate, conversion, total } = plan.candidates
    .map((option) => evaluateCandidate(household, option, pack))
    .reduce((lowest, option) => (option.total < lowest.total ? option : lowest));

  const components = [
    conversion.assets,
    ...household.vehicles.map((vehicle, index) =>
      createVehicleComponent(vehicle, index, candidate.allocation[index], plan.testsByVehicle[index], pack),
    ),
  ];
  if (conversion.vehicleOffset.amount < 0n) components.push(conversion.vehicleOffset);
  return { components, total };
}
