import type { ReliefSlot, ReliefTest } from '@/engine/assessment/vehicle-relief';
import type { Vehicle } from '@/engine/household/types';
import type { RulesPack } from '@/engine/rules/schema';

/** The relief given to each vehicle, by vehicle index. Null means the full rate. */
export type Allocation = (ReliefTest | null)[];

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
export function listAllocations(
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
