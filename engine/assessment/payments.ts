import type { HousingSupport } from '@/engine/assessment/types';
import type { Household } from '@/engine/household/types';
import {
  multiplyWon,
  divideByMonths,
  minExact,
  MONTHS_PER_YEAR,
  roundDown,
  roundUpToStep,
  subtractClamped,
  toExact,
  type ExactWon,
} from '@/engine/money';
import { getMedianShare, getRentCap, getThreshold } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

export function calculateLivelihoodPayment(income: number, householdSize: number, pack: RulesPack): number {
  const shortfall = Math.max(0, getThreshold(pack, householdSize, 'livelihood') - income);
  return roundUpToStep(toExact(shortfall), pack.paymentRules.roundingKrw);
}

function calculateRentPayment(
  actualRent: ExactWon,
  rentCap: number,
  ownShare: ExactWon,
  pack: RulesPack,
): number {
  const { excessiveRentMultiple, minHousingKrw, roundingKrw } = pack.paymentRules;
  if (actualRent === 0n) return 0;
  if (actualRent > toExact(rentCap * excessiveRentMultiple)) return minHousingKrw;

  const supportedRent = subtractClamped(minExact(actualRent, toExact(rentCap)), ownShare);
  return Math.max(minHousingKrw, roundUpToStep(supportedRent, roundingKrw));
}

function findRepairRate(income: number, householdSize: number, pack: RulesPack): number | null {
  const tier = pack.paymentRules.repairTiers.find(
    ({ maxMedianRate }) => income <= getMedianShare(pack, householdSize, maxMedianRate),
  );
  return tier?.coveredRate ?? null;
}

export function calculateHousingSupport(
  income: number,
  household: Household,
  pack: RulesPack,
): HousingSupport {
  const { householdSize } = household;
  const { depositAnnualRate, ownShareRate } = pack.paymentRules;
  const depositAsRent = divideByMonths(multiplyWon(household.deposit, depositAnnualRate), MONTHS_PER_YEAR);
  const actualRent = toExact(household.monthlyRent) + depositAsRent;
  const rentCap = getRentCap(pack, householdSize, household.area);
  const excessIncome = Math.max(0, income - getThreshold(pack, householdSize, 'livelihood'));
  const ownShare = multiplyWon(excessIncome, ownShareRate);
  const isEligible = income <= getThreshold(pack, householdSize, 'housing');
  return {
    payment: isEligible ? calculateRentPayment(actualRent, rentCap, ownShare, pack) : 0,
    actualRent: roundDown(actualRent),
    rentCap,
    ownShare: roundDown(ownShare),
    repairRate: isEligible && household.home > 0 ? findRepairRate(income, householdSize, pack) : null,
  };
}
