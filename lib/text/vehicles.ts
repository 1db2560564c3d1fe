import type { TFunction } from 'i18next';

import type { OperandsByLabel } from '@/engine/assessment/types';
import type { CarTest } from '@/engine/rules/schema';

type VehicleOperands = OperandsByLabel['vehicle'];

export function describeVehicleName({ index, body }: VehicleOperands, t: TFunction): string {
  return `${t('vehicle.numbered', { number: index + 1 })} · ${t(`vehicle.body.${body}`)}`;
}

/** Says why a vehicle has its treatment, naming each condition that a full-rate vehicle failed. */
export function describeVehicleReason(vehicle: VehicleOperands, t: TFunction): string {
  if (vehicle.isOverVehicleLimit) return t('vehicle.overLimit');
  if (vehicle.failedConditions.length === 0) return t(`vehicle.reason.${vehicle.ruleId}`);
  return vehicle.failedConditions
    .map(({ name, actual, limit }) => t(`vehicle.failure.${name}`, { actual, limit }))
    .join(' ');
}

export function describeCarTest(
  { maxCc, maxValue, minAgeYears, requiresOldAndCheap }: CarTest,
  t: TFunction,
): string {
  return t(requiresOldAndCheap ? 'carTest.oldAndCheap' : 'carTest.oldOrCheap', {
    maxCc,
    maxValue,
    minAgeYears,
  });
}
