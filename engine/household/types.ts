export const MAX_HOUSEHOLD_SIZE = 7;
export const MAX_EARNER_COUNT = 7;
export const MAX_TRANSFER_COUNT = 20;
export const MAX_VEHICLE_COUNT = 10;

export const HOUSEHOLD_SIZES = Array.from({ length: MAX_HOUSEHOLD_SIZE }, (_, index) => index + 1);

export const AREAS = ['seoul', 'gyeonggi', 'incheon', 'metroCity', 'elsewhere'] as const;
export const REGION_CLASSES = ['metro', 'gyeonggi', 'bigCity', 'smallCity'] as const;

/** Groups with a deduction of their own. Every earner is also in `general`. */
export const SPECIAL_EARNER_GROUPS = [
  'youth',
  'seniorOrDisabled',
  'vocationalRehab',
  'pregnantOrProgramme',
] as const;
export const EARNER_GROUPS = [...SPECIAL_EARNER_GROUPS, 'general'] as const;

export const TRANSFER_KINDS = [
  'basicPension',
  'nationalPension',
  'disabilityPension',
  'disabilityAllowance',
  'childAllowance',
  'singleParentSupport',
  'veteranHonour',
  'otherCounted',
  'otherExcluded',
] as const;

export const VEHICLE_PURPOSES = ['general', 'business', 'disabilityUse'] as const;
export const VEHICLE_BODIES = [
  'car',
  'motorcycle',
  'smallTruck',
  'largeTruck',
  'smallVan',
  'lightVan',
  'largeVan',
] as const;
export const ELECTRIC_SIZES = ['midSizeOrSmaller', 'large'] as const;

/** Amounts that a household has once, as opposed to once per earner, transfer or vehicle. */
export const SCALAR_AMOUNT_FIELDS = [
  'privateTransfer',
  'propertyIncome',
  'medicalCosts',
  'pensionContribution',
  'tuition',
  'home',
  'deposit',
  'monthlyRent',
  'financial',
  'longTermSavings',
  'other',
  'debts',
] as const;

export type Area = (typeof AREAS)[number];
export type RegionClass = (typeof REGION_CLASSES)[number];
export type EarnerGroup = (typeof EARNER_GROUPS)[number];
export type TransferKind = (typeof TRANSFER_KINDS)[number];
export type VehiclePurpose = (typeof VEHICLE_PURPOSES)[number];
export type VehicleBody = (typeof VEHICLE_BODIES)[number];
export type ElectricSize = (typeof ELECTRIC_SIZES)[number];
export type ScalarAmountField = (typeof SCALAR_AMOUNT_FIELDS)[number];

export interface Earner<Amount = number> {
  groups: EarnerGroup[];
  earned: Amount;
  business: Amount;
}

export interface PublicTransfer<Amount = number> {
  kind: TransferKind;
  amount: Amount;
}

export interface Vehicle<Amount = number> {
  body: VehicleBody;
  purpose: VehiclePurpose;
  /** 0 when not given. It then passes no displacement limit. */
  cc: number;
  /** Null unless the vehicle is electric. */
  electricSize: ElectricSize | null;
  valueKrw: Amount;
  modelYear: number;
  firstRegistrationYear: number | null;
  seats: number | null;
}

/** The engine's input. A null answer has not been given; see `listRelevantQuestions`. */
export interface Household<Amount = number> extends Record<ScalarAmountField, Amount> {
  householdSize: number;
  area: Area;
  severelyDisabled: boolean;
  childrenUnder18: number | null;
  nobodyCanWork: boolean | null;
  privateTransferIsRegular: boolean | null;
  earners: Earner<Amount>[];
  publicTransfers: PublicTransfer<Amount>[];
  vehicles: Vehicle<Amount>[];
}

/** A household as entered. A null amount means "I don't know". */
export type HouseholdAnswers = Household<number | null>;
