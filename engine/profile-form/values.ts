import type { Place, ProfileFlags, Tenure } from '@/engine/household/profile';
import {
  SCALAR_AMOUNT_FIELDS,
  type Earner,
  type ElectricSize,
  type ScalarAmountField,
  type TransferKind,
  type VehicleBody,
  type VehiclePurpose,
} from '@/engine/household/types';
import { parseAmount } from '@/engine/input/amount';

// `ProfileFormValues` is stored as JSON in drafts. Changing its shape requires a database migration.

/** An amount as typed. Null is "I don't know". */
export type AmountText = string | null;

export interface TransferFormValues {
  amount: AmountText;
  kind: TransferKind | null;
}

export interface VehicleFormValues {
  body: VehicleBody;
  purpose: VehiclePurpose;
  isElectric: boolean;
  electricSize: ElectricSize | null;
  cc: string;
  valueKrw: AmountText;
  modelYear: string;
  isRegisteredEarlier: boolean | null;
  seats: string;
}

export interface ProfileFormValues extends Record<ScalarAmountField, AmountText> {
  label: string;
  householdSize: number | null;
  place: Place | null;
  earners: Earner<AmountText>[];
  publicTransfers: TransferFormValues[];
  privateTransferIsRegular: boolean | null;
  tenure: Tenure | null;
  vehicles: VehicleFormValues[];
  childrenUnder18: number | null;
  /** Only the flags that the user set. The rest follow earlier answers. */
  flags: Partial<ProfileFlags>;
  nobodyCanWork: boolean | null;
}

/** The housing amounts that the form asks for, and evaluates, under each tenure. */
export const HOUSING_FIELDS_BY_TENURE: Record<Tenure, ScalarAmountField[]> = {
  renting: ['deposit', 'monthlyRent'],
  owning: ['home'],
  rentFree: [],
};

export const EMPTY_EARNER: Earner<AmountText> = { earned: '', business: '', groups: [] };
export const EMPTY_TRANSFER: TransferFormValues = { amount: '', kind: null };
export const EMPTY_VEHICLE: VehicleFormValues = {
  body: 'car',
  purpose: 'general',
  isElectric: false,
  electricSize: null,
  cc: '',
  valueKrw: '',
  modelYear: '',
  isRegisteredEarlier: null,
  seats: '',
};

export function mapScalarAmounts(
  getText: (field: ScalarAmountField) => AmountText,
): Record<ScalarAmountField, AmountText> {
  const entries = SCALAR_AMOUNT_FIELDS.map((field) => [field, getText(field)]);
  return Object.fromEntries(entries);
}

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  ...mapScalarAmounts(() => ''),
  label: '',
  householdSize: null,
  place: null,
  earners: [EMPTY_EARNER],
  publicTransfers: [EMPTY_TRANSFER],
  privateTransferIsRegular: null,
  tenure: null,
  vehicles: [],
  childrenUnder18: null,
  flags: {},
  nobodyCanWork: null,
};

/** False only for text that reads as 0. Unknown and unreadable amounts count as present. */
export function hasAmount(text: AmountText): boolean {
  const parsed = text === null ? null : parseAmount(text);
  return !parsed?.ok || parsed.value > 0;
}

export function hasEarnings({ earned, business }: Earner<AmountText>): boolean {
  return hasAmount(earned) || hasAmount(business);
}
