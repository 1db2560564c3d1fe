import { PROFILE_FLAGS, type ProfileContent, type ProfileFlag } from '@/engine/household/profile';
import type { Vehicle } from '@/engine/household/types';
import { groupDigits } from '@/engine/input/amount';
import { resolveFlags } from '@/engine/profile-form/flags';
import {
  EMPTY_EARNER,
  EMPTY_TRANSFER,
  mapScalarAmounts,
  type AmountText,
  type ProfileFormValues,
  type VehicleFormValues,
} from '@/engine/profile-form/values';

/** Facts about people, which stay true when the answer that suggested them is removed. */
const PERSONAL_FLAGS: ProfileFlag[] = ['disabled', 'severelyDisabled', 'elderly'];

function toAmountText(amount: number | null): AmountText {
  if (amount === null) return null;
  return amount === 0 ? '' : groupDigits(amount);
}

function toVehicleValues(vehicle: Vehicle<number | null>): VehicleFormValues {
  const { body, purpose, electricSize, modelYear, firstRegistrationYear } = vehicle;
  return {
    body,
    purpose,
    isElectric: electricSize !== null,
    electricSize,
    cc: vehicle.cc === 0 ? '' : String(vehicle.cc),
    valueKrw: toAmountText(vehicle.valueKrw),
    modelYear: String(modelYear),
    isRegisteredEarlier: firstRegistrationYear === null ? null : firstRegistrationYear < modelYear,
    seats: String(vehicle.seats ?? ''),
  };
}

/** The inverse of `parseProfileForm`. */
export function toProfileFormValues({
  label,
  place,
  tenure,
  flags,
  household,
}: ProfileContent): ProfileFormValues {
  const earners = household.earners.map(({ groups, earned, business }) => ({
    groups,
    earned: toAmountText(earned),
    business: toAmountText(business),
  }));
  const transfers = household.publicTransfers.map(({ kind, amount }) => ({
    kind,
    amount: toAmountText(amount),
  }));
  const values: ProfileFormValues = {
    ...mapScalarAmounts((field) => toAmountText(household[field])),
    label,
    householdSize: household.householdSize,
    place,
    earners: earners.length > 0 ? earners : [EMPTY_EARNER],
    publicTransfers: transfers.length > 0 ? transfers : [EMPTY_TRANSFER],
    privateTransferIsRegular: household.privateTransferIsRegular,
    tenure,
    vehicles: household.vehicles.map(toVehicleValues),
    childrenUnder18: household.childrenUnder18,
    flags: {},
    nobodyCanWork: household.nobodyCanWork,
  };
  const derivedFlags = resolveFlags(values);
  const explicitFlags = PROFILE_FLAGS.filter(
    (flag) => flags[flag] !== derivedFlags[flag] || (flags[flag] && PERSONAL_FLAGS.includes(flag)),
  );
  return { ...values, flags: Object.fromEntries(explicitFlags.map((flag) => [flag, flags[flag]])) };
}
