import type { RuleContext, VehicleCondition } from '@/engine/assessment/types';
import type { Vehicle } from '@/engine/household/types';

interface AgeAndValueLimits {
  maxValue: number;
  minAgeYears: number;
}

/** A mid-size or smaller electric vehicle passes every limit of `electricMidSizeCc` or more. */
export function checkDisplacement(vehicle: Vehicle, limit: number, { pack }: RuleContext): VehicleCondition {
  const { cc, electricSize } = vehicle;
  if (electricSize === null) return { name: 'displacement', passed: cc > 0 && cc < limit, actual: cc, limit };

  const passed = electricSize === 'midSizeOrSmaller' && limit >= pack.vehicleRelief.electricMidSizeCc;
  return { name: 'electricSize', passed, actual: cc, limit };
}

/** Unlike the other displacement limits, `limit` is inclusive. */
export function checkMotorcycleDisplacement({ cc, electricSize }: Vehicle, limit: number): VehicleCondition {
  return electricSize === null
    ? { name: 'motorcycleDisplacement', passed: cc > 0 && cc <= limit, actual: cc, limit }
    : { name: 'electricSize', passed: electricSize === 'midSizeOrSmaller', actual: cc, limit };
}

export function checkMinSeats(vehicle: Vehicle, limit: number): VehicleCondition {
  const actual = vehicle.seats ?? 0;
  return { name: 'minSeats', passed: actual >= limit, actual, limit };
}

export function checkMaxSeats(vehicle: Vehicle, limit: number): VehicleCondition {
  const actual = vehicle.seats ?? 0;
  return { name: 'maxSeats', passed: actual <= limit, actual, limit };
}

export function checkOldAndCheap(
  vehicle: Vehicle,
  limits: AgeAndValueLimits,
  year: number,
): VehicleCondition[] {
  const { valueKrw, modelYear, firstRegistrationYear } = vehicle;
  const age = year - Math.min(modelYear, firstRegistrationYear ?? modelYear);
  return [
    { name: 'value', passed: valueKrw < limits.maxValue, actual: valueKrw, limit: limits.maxValue },
    { name: 'age', passed: age >= limits.minAgeYears, actual: Math.max(0, age), limit: limits.minAgeYears },
  ];
}

/** Returns the conditions that pass, or both failures when neither does. */
export function checkOldOrCheap(
  vehicle: Vehicle,
  limits: AgeAndValueLimits,
  year: number,
): VehicleCondition[] {
  const conditions = checkOldAndCheap(vehicle, limits, year);
  const passedConditions = conditions.filter(({ passed }) => passed);
  return passedConditions.length > 0 ? passedConditions : conditions;
}
