import type { TFunction } from 'i18next';

import type { AmountRef } from '@/engine/household/amounts';
import type { ProfileContent } from '@/engine/household/profile';
import { SCALAR_AMOUNT_FIELDS, type HouseholdAnswers, type Vehicle } from '@/engine/household/types';
import { describeAmount, listNonZeroFigures, type Figure } from '@/lib/text/common';

/** Rows after the first carry their number: "Wages 2". */
function describeAmountRef(ref: AmountRef, t: TFunction): string {
  const name = t(`field.${ref.field}.name`);
  return 'index' in ref && ref.index > 0 ? `${name} ${ref.index + 1}` : name;
}

export function describeAmountRefs(refs: AmountRef[], t: TFunction): string {
  return refs.map((ref) => describeAmountRef(ref, t)).join(', ');
}

export function describeHousehold({ household, place }: ProfileContent, t: TFunction): string {
  return `${t('format.householdOf', { size: household.householdSize })} · ${t(`place.${place}`)}`;
}

function describeVehicle(
  { body, cc, electricSize, modelYear, purpose }: Vehicle<unknown>,
  t: TFunction,
): string {
  const details: string[] = [t('format.modelYear', { year: modelYear })];
  if (electricSize) details.push(t('vehicle.electric'));
  else if (cc > 0) details.push(t('format.cc', { cc }));
  if (purpose !== 'general') details.push(t(`vehicle.purpose.${purpose}.name`));
  return `${t(`vehicle.body.${body}`)} (${details.join(', ')})`;
}

/** Lists every amount that the user entered or marked unknown. */
export function listHouseholdFigures(household: HouseholdAnswers, t: TFunction): Figure[] {
  type Entry = [string, number | null];
  const earnings = household.earners.flatMap((earner, index) =>
    (['earned', 'business'] as const).map((field): Entry => [
      describeAmountRef({ field, index }, t),
      earner[field],
    ]),
  );
  const transfers = household.publicTransfers.map(({ kind, amount }): Entry => [
    t(`transferKind.${kind}.name`),
    amount,
  ]);
  const scalars = SCALAR_AMOUNT_FIELDS.map((field): Entry => [t(`field.${field}.name`), household[field]]);
  const vehicles = household.vehicles.map((vehicle) => ({
    label: describeVehicle(vehicle, t),
    value: describeAmount(vehicle.valueKrw, t),
  }));
  return [...listNonZeroFigures([...earnings, ...transfers, ...scalars], t), ...vehicles];
}
