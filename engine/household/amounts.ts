import {
  SCALAR_AMOUNT_FIELDS,
  type Household,
  type HouseholdAnswers,
  type ScalarAmountField,
} from '@/engine/household/types';

/** Identifies one amount of a household. `index` is the earner, transfer or vehicle row. */
export type AmountRef =
  | { field: ScalarAmountField }
  | { field: 'earned' | 'business' | 'publicTransfer' | 'vehicleValue'; index: number };

export type AmountField = AmountRef['field'];

const PROPERTY_FIELDS: AmountField[] = [
  'home',
  'deposit',
  'financial',
  'longTermSavings',
  'other',
  'debts',
  'vehicleValue',
];

export function isPropertyAmount(ref: AmountRef): boolean {
  return PROPERTY_FIELDS.includes(ref.field);
}

function updateRow<Row>(rows: Row[], index: number, changes: Partial<Row>): Row[] {
  return rows.map((row, rowIndex) => (rowIndex === index ? { ...row, ...changes } : row));
}

/** Returns a copy of `household` in which the amount at `ref` is `amount`. */
export function replaceAmount<Amount>(
  household: Household<Amount>,
  ref: AmountRef,
  amount: Amount,
): Household<Amount> {
  switch (ref.field) {
    case 'earned':
    case 'business':
      return { ...household, earners: updateRow(household.earners, ref.index, { [ref.field]: amount }) };
    case 'publicTransfer':
      return { ...household, publicTransfers: updateRow(household.publicTransfers, ref.index, { amount }) };
    case 'vehicleValue':
      return { ...household, vehicles: updateRow(household.vehicles, ref.index, { valueKrw: amount }) };
    default:
      return { ...household, [ref.field]: amount };
  }
}

export function listUnknownAmounts(answers: HouseholdAnswers): AmountRef[] {
  const refs: AmountRef[] = [];
  answers.earners.forEach(({ earned, business }, index) => {
    if (earned === null) refs.push({ field: 'earned', index });
    if (business === null) refs.push({ field: 'business', index });
  });
  answers.publicTransfers.forEach(({ amount }, index) => {
    if (amount === null) refs.push({ field: 'publicTransfer', index });
  });
  for (const field of SCALAR_AMOUNT_FIELDS) {
    if (answers[field] === null) refs.push({ field });
  }
  answers.vehicles.forEach(({ valueKrw }, index) => {
    if (valueKrw === null) refs.push({ field: 'vehicleValue', index });
  });
  return refs;
}

/** Sets every unknown amount to 0. Callers must present what they derive from it as provisional. */
export function omitUnknownAmounts(answers: HouseholdAnswers): Household {
  return listUnknownAmounts(answers).reduce(
    (household, ref) => replaceAmount(household, ref, 0),
    answers,
  ) as Household;
}
