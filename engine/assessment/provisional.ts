import { calculateHousingSupport } from '@/engine/assessment/payments';
import {
  findQualifyingRange,
  getBestCaseAmount,
  getWorstCaseAmount,
  isDeduction,
} from '@/engine/assessment/qualifying-range';
import { calculateReading, getBenefitStatus } from '@/engine/assessment/reading';
import type { QualifyingRange, Reading, RuleContext } from '@/engine/assessment/types';
import type { BenefitType } from '@/engine/benefits';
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
  const worstCase = calculateReading(
    unknowns.reduce((current, ref) => replaceAmount(current, ref, getWorstCaseAmount(ref)), household),
    context,
  );

  const findRange = (type: BenefitType): QualifyingRange => {
    if (unknowns.length === 1) return findQualifyingRange(household, unknowns[0], type, context);
    const isEligible = (candidate: Reading): boolean =>
      getBenefitStatus(candidate, type).status === 'eligible';
    if (isEligible(worstCase)) return { kind: 'always' };
    return { kind: bestCases.some(isEligible) ? 'depends' : 'never' };
  };

  const isRentUnknown = unknowns.some(({ field }) => field === 'monthlyRent' || field === 'deposit');
  const rentBelowCap = Math.max(0, reading.housing.rentCap - reading.housing.actualRent);
  const monthlyRent = household.monthlyRent + (isRentUnknown ? rentBelowCap : 0);
  return {
    ...reading,
    benefitStatuses: reading.benefitStatuses.map((status) => ({ ...status, range: findRange(status.type) })),
    livelihoodPayment: bestCases[0].livelihoodPayment,
    housing: calculateHousingSupport(
      bestCases[0].recognizedIncome,
      { ...household, monthlyRent },
      context.pack,
    ),
  };
}
