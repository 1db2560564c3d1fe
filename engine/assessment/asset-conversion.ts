import type { ExactComponent, PropertyClassOperands } from '@/engine/assessment/types';
import type { VehicleTotals } from '@/engine/assessment/vehicle-allocation';
import type { Household } from '@/engine/household/types';
import {
  applyRate,
  multiplyWon,
  minExact,
  roundDown,
  subtractClamped,
  toExact,
  type ExactWon,
} from '@/engine/money';
import { getRegionClass, getRow } from '@/engine/rules/lookup';
import type { RuleId } from '@/engine/rules/rule-ids';
import type { RulesPack } from '@/engine/rules/schema';

export interface AssetConversion {
  assets: ExactComponent<'assetConversion'>;
  /** Takes off the part of the reduced-rate vehicles that the basic deduction and debts cover. */
  vehicleOffset: ExactComponent<'vehicleOffset'>;
}

/** Subtracts `deduction` from `values` in order, and returns what is left of each. */
function deductInOrder(values: ExactWon[], deduction: ExactWon): ExactWon[] {
  let unused = deduction;
  return values.map((value) => {
    const remaining = subtractClamped(value, unused);
    unused = subtractClamped(unused, value);
    return remaining;
  });
}

function toClassOperands(value: ExactWon, remaining: ExactWon, rate: number): PropertyClassOperands {
  return { value: roundDown(value), remaining: roundDown(remaining), rate };
}

export function convertAssets(
  household: Household,
  vehicles: VehicleTotals,
  pack: RulesPack,
): AssetConversion {
  const { deposit, debts } = household;
  const { homeRate, financialRate, depositFactor, deductionCoversVehicles } = pack.propertyRules;
  const regionClass = getRegionClass(pack, household.area);
  const basicDeduction = getRow(pack.regionDeduction, 'regionClass', regionClass).krw;
  const { homeKrw, noWork } = getRow(pack.propertyRules.regionLimits, 'regionClass', regionClass);

  const housing = toExact(household.home) + multiplyWon(deposit, depositFactor);
  const home = homeKrw === null ? housing : minExact(housing, toExact(homeKrw));
  const general = toExact(household.other) + housing - home;
  const reducedVehicles = toExact(vehicles.reducedRateValue);
  const longTermDeduction = Math.min(
    household.longTermSavings,
    household.financial,
    pack.propertyRules.longTermSavingsDeduction,
  );
  const financialDeduction = Math.min(household.financial, pack.financialDeduction + longTermDeduction);
  const financial = toExact(household.financial - financialDeduction);

  const netProperty =
    home + general + reducedVehicles + toExact(household.financial - longTermDeduction - debts);
  const isWaived =
    household.nobodyCanWork === true &&
    noWork !== null &&
    vehicles.fullRateCount === 0 &&
    netProperty <= toExact(noWork.netKrw) &&
    household.financial <= noWork.financialKrw;

  const deductibleVehicles = deductionCoversVehicles || isWaived ? reducedVehicles : 0n;
  const [homeLeft, generalLeft, vehiclesLeft, financialLeft] = isWaived
    ? [0n, 0n, 0n, 0n]
    : deductInOrder([home, general, deductibleVehicles, financial], toExact(basicDeduction + debts));
  const coveredVehicles = deductibleVehicles - vehiclesLeft;

  const mainRuleId: RuleId = isWaived ? 'ASSET-NO-WORK' : 'ASSET-CONVERSION';
  const ruleIds: RuleId[] = [mainRuleId];
  if (household.financial > 0) ruleIds.push('ASSET-FINANCIAL');
  if (debts > 0) ruleIds.push('ASSET-DEBTS');

  return {
    assets: {
      label: 'assetConversion',
      amount:
        applyRate(homeLeft, homeRate) +
        applyRate(generalLeft, pack.assetConversionRate) +
        applyRate(financialLeft, financialRate),
      ruleIds,
      operands: {
        home: toClassOperands(home, homeLeft, homeRate),
        general: toClassOperands(general, generalLeft, pack.assetConversionRate),
        financial: toClassOperands(financial, financialLeft, financialRate),
        deposit,
        depositFactor,
        financialDeduction,
        basicDeduction,
        debts,
        isWaived,
      },
    },
    vehicleOffset: {
      label: 'vehicleOffset',
      amount: -applyRate(coveredVehicles, pack.vehicleRules.relaxedRate),
      ruleIds: [mainRuleId],
      operands: { coveredValue: roundDown(coveredVehicles), rate: pack.vehicleRules.relaxedRate, isWaived },
    },
  };
}
