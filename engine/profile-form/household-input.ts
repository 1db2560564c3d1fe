import { AREA_BY_PLACE, TENURES } from '@/engine/household/profile';
import { MIN_MODEL_YEAR, parseModelYear } from '@/engine/input/vehicle';
import { resolveFlags } from '@/engine/profile-form/flags';
import {
  hasAmount,
  hasEarnings,
  HOUSING_FIELDS_BY_TENURE,
  mapScalarAmounts,
  type ProfileFormValues,
  type VehicleFormValues,
} from '@/engine/profile-form/values';

type SchemaInput = Record<string, unknown>;

function getFirstRegistrationYear(vehicle: VehicleFormValues, currentYear: number): number | null {
  const modelYear = parseModelYear(vehicle.modelYear, currentYear);
  if (!modelYear.ok || vehicle.isRegisteredEarlier === null) return null;
  return vehicle.isRegisteredEarlier ? Math.max(MIN_MODEL_YEAR, modelYear.value - 1) : modelYear.value;
}

function toVehicleInput(vehicle: VehicleFormValues, currentYear: number): SchemaInput {
  const { body, purpose, valueKrw, modelYear, seats, isElectric } = vehicle;
  return {
    body,
    purpose,
    valueKrw,
    modelYear,
    seats,
    cc: isElectric ? '' : vehicle.cc,
    electricSize: isElectric ? vehicle.electricSize : null,
    firstRegistrationYear: getFirstRegistrationYear(vehicle, currentYear),
  };
}

/**
 * Builds the input of the household schema. Answers that the form hides are left out. Empty rows are
 * filled with neutral choices instead of removed, so that issue paths keep the form's row indexes.
 */
export function toHouseholdInput(values: ProfileFormValues, currentYear: number): SchemaInput {
  const { householdSize, childrenUnder18, tenure } = values;
  const hiddenFields = TENURES.filter((other) => other !== tenure).flatMap(
    (other) => HOUSING_FIELDS_BY_TENURE[other],
  );
  return {
    ...mapScalarAmounts((field) => (hiddenFields.includes(field) ? '' : values[field])),
    householdSize: householdSize ?? undefined,
    area: values.place ? AREA_BY_PLACE[values.place] : undefined,
    severelyDisabled: resolveFlags(values).severelyDisabled,
    childrenUnder18,
    nobodyCanWork: values.nobodyCanWork,
    privateTransferIsRegular: values.privateTransferIsRegular,
    earners: values.earners.map((earner) => (hasEarnings(earner) ? earner : {})),
    publicTransfers: values.publicTransfers.map(({ amount, kind }) =>
      hasAmount(amount) ? { amount, kind: kind ?? undefined } : { kind: 'otherCounted' },
    ),
    vehicles: values.vehicles.map((vehicle) => toVehicleInput(vehicle, currentYear)),
  };
}
