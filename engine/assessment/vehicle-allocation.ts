import { removeDominated } from '@/engine/assessment/dominance';
import type { RuleContext } from '@/engine/assessment/types';
import {
  listReliefTests,
  selectReliefOptions,
  type ReliefSlot,
  type ReliefTest,
} from '@/engine/assessment/vehicle-relief';
import type { Household, Vehicle } from '@/engine/household/types';
import type { RulesPack } from '@/engine/rules/schema';

/** The relief given to each vehicle, by vehicle index. Null means the full rate. */
type Allocation = (ReliefTest | null)[];

export interface VehicleTotals {
  reducedRateValue: number;
  fullRateValue: number;
  fullRateCount: number;
}

export interface ReliefCandidate extends VehicleTotals {
  allocation: Allocation;
}

/** Depends on the vehicles only, not on the household's other property. */
export interface ReliefPlan {
  testsByVehicle: ReliefTest[][];
  /** The allocations that could give the lowest total. Which one does depends on the other property. */
  candidates: ReliefCandidate[];
}

type ReliefLimits = RulesPack['vehicleRelief'];

function isSlotAvailable(allocation: Allocation, slot: ReliefSlot, limits: ReliefLimits): boolean {
  const slotHolders = allocation.filter((relief) => relief?.slot);
  return (
    slotHolders.length < limits.maxVehicles &&
    slotHolders.filter((relief) => relief?.slot === slot).length < limits.maxPerSlot
  );
}

/** Gives the relief that needs no slot to the most valuable motorcycles still at the full rate. */
function relieveMotorcycles(
  allocation: Allocation,
  vehicles: Vehicle[],
  optionsByVehicle: ReliefTest[][],
  limits: ReliefLimits,
): Allocation {
  const motorcycleReliefs = optionsByVehicle.map(
    (options) => options.find(({ ruleId }) => ruleId === 'VEHICLE-MOTORCYCLE') ?? null,
  );
  const relievedIndexes = [...allocation.keys()]
    .filter((index) => allocation[index] === null && motorcycleReliefs[index] !== null)
    .sort((left, right) => vehicles[right].valueKrw - vehicles[left].valueKrw)
    .slice(0, limits.motorcycle.countWithoutSlot);
  return allocation.map((relief, index) =>
    relievedIndexes.includes(index) ? motorcycleReliefs[index] : relief,
  );
}

/** Lists every way to share the household's relief slots among its vehicles. */
function listAllocations(
  vehicles: Vehicle[],
  optionsByVehicle: ReliefTest[][],
  limits: ReliefLimits,
): Allocation[] {
  let allocations: Allocation[] = [[]];
  for (const options of optionsByVehicle) {
    const reliefWithoutSlot = options.find(({ slot }) => slot === null) ?? null;
    const extended: Allocation[] = [];
    for (const allocation of allocations) {
      for (const option of options) {
        if (option.slot && isSlotAvailable(allocation, option.slot, limits))
          extended.push([...allocation, option]);
      }
      extended.push([...allocation, reliefWithoutSlot]);
    }
    allocations = extended;
  }
  if (!vehicles.some(({ body }) => body === 'motorcycle')) return allocations;
  return allocations.map((allocation) => relieveMotorcycles(allocation, vehicles, optionsByVehicle, limits));
}

function toCandidate(vehicles: Vehicle[], allocation: Allocation): ReliefCandidate {
  const candidate = { allocation, reducedRateValue: 0, fullRateValue: 0, fullRateCount: 0 };
  allocation.forEach((relief, index) => {
    if (relief === null) {
      candidate.fullRateValue += vehicles[index].valueKrw;
      candidate.fullRateCount += 1;
    } else if (relief.treatment === 'reduced') {
      candidate.reducedRateValue += vehicles[index].valueKrw;
    }
  });
  return candidate;
}

/** True when `left` gives at most the total of `right`, whatever the household's other property. */
function isAtLeastAsGood(left: VehicleTotals, right: VehicleTotals): boolean {
  return (
    left.fullRateCount <= right.fullRateCount &&
    left.fullRateValue <= right.fullRateValue &&
    left.fullRateValue + left.reducedRateValue <= right.fullRateValue + right.reducedRateValue
  );
}

export function planVehicleRelief(household: Household, context: RuleContext): ReliefPlan {
  const { vehicles } = household;
  const testsByVehicle = vehicles.map((vehicle) => listReliefTests(vehicle, household, context));
  const allocations = listAllocations(
    vehicles,
    testsByVehicle.map(selectReliefOptions),
    context.pack.vehicleRelief,
  );
  const candidates = allocations.map((allocation) => toCandidate(vehicles, allocation));
  return { testsByVehicle, candidates: removeDominated(candidates, isAtLeastAsGood) };
}
