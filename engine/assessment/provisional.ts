import { calculateHousingSupport } from '@/engine/assessment/payments';
import {
  findBenefitLimits,
  getBestCaseAmount,
  getWorstCaseAmount,
  isDeduction,
  type BenefitLimit,
} from '@/engine/assessment/qualifying-range';
import { calculateReading, getBenefitStatus } from '@/engine/assessment/reading';
import type { Reading, RuleContext } from '@/engine/assessment/types';
import { BENEFIT_TYPES } from '@/engine/benefits';
import { replaceAmount, type AmountRef } from '@/engine/household/amounts';
import type { Household } from '@/engine/household/types';

/** Returns one candidate for each unknown, because any unknown wage could be the one that pays tuition. */
function listBestCases(household: Household, unknowns: AmountRef[], context: RuleContext): Reading[] {
  const applyBestCase = (current: Household, ref: AmountRef): Household =>
    replaceAmount(current, ref, getBestCaseAmount(current, ref, context.pack));
  const withDeductions = unknowns.filter(isDeduction).reduce(applyBestCase, household);
  return unknowns
    .map((ref) => calculateReading(applyBestCase(withDeductions, ref), context))
    .sort((left, right) => left.recognizedIncome - right.recognizedIncome);
}

/** With several unknowns, finds what holds whatever they are. */
function compareExtremes(
  household: Household,
  unknowns: AmountRef[],
  bestCases: Reading[],
  context: RuleContext,
): BenefitLimit[] {
  const worstHousehold = unknowns.reduce(
    (current, ref) => replaceAmount(current, ref, getWorstCaseAmount(ref)),
    household,
  );
  const worstCase = calculateReading(worstHousehold, context);
  return BENEFIT_TYPES.map((type) => {
    const isEligible = (reading: Reading): boolean => getBenefitStatus(reading, type).status === 'eligible';
    if (isEligible(worstCase)) return { type, range: { kind: 'always' } };
    return { type, range: { kind: bestCases.some(isEligible) ? 'depends' : 'never' } };
  });
}

/**
 * Calculates the reading of `household`, in which each of `unknowns` is 0, and adds what holds over
 * all values that they could take. The payments become upper bounds.
 */
export function calculateProvisionalReading(
  household: Household,
  unknowns: AmountRef[],
  context: RuleContext,
): Reading {
  const reading = calculateReading(household, context);
  const bestCases = listBestCases(household, unknowns, context);
  const limits =
    unknowns.length === 1
      ? findBenefitLimits(household, unknowns[0], context)
      : compareExtremes(household, unknowns, bestCases, context);

  const isRentUnknown = unknowns.some(({ field }) => field === 'monthlyRent' || field === 'deposit');
  const rentBelowCap = Math.max(0, reading.housing.rentCap - reading.housing.actualRent);
  const monthlyRent = household.monthlyRent + (isRentUnknown ? rentBelowCap : 0);
  return {
    ...reading,
    benefitStatuses: reading.benefitStatuses.map((status, index) => ({
      ...status,
      range: limits[index].range,
    })),
    livelihoodPayment: bestCases[0].livelihoodPayment,
    housing: calculateHousingSupport(
      bestCases[0].recognizedIncome,
      { ...household, monthlyRent },
      context.pack,
    ),
  };
}
