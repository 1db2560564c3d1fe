import { getMonthlyTuition, sumWorkIncome } from '@/engine/assessment/income';
import { assessProperty } from '@/engine/assessment/property';
import { calculateReading, getBenefitStatus } from '@/engine/assessment/reading';
import type { QualifyingRange, RuleContext } from '@/engine/assessment/types';
import type { BenefitType } from '@/engine/benefits';
import {
  isPropertyAmount,
  replaceAmount,
  type AmountField,
  type AmountRef,
} from '@/engine/household/amounts';
import type { Household } from '@/engine/household/types';
import { MAX_AMOUNT, roundDown } from '@/engine/money';
import type { RulesPack } from '@/engine/rules/schema';

/** More of these lowers recognized income. */
const DEDUCTION_FIELDS: AmountField[] = [
  'medicalCosts',
  'pensionContribution',
  'tuition',
  'longTermSavings',
  'debts',
];

export function isDeduction(ref: AmountRef): boolean {
  return DEDUCTION_FIELDS.includes(ref.field);
}

/** Returns the value of the amount at `ref` that gives the lowest recognized income. */
export function getBestCaseAmount(household: Household, ref: AmountRef, pack: RulesPack): number {
  if (isDeduction(ref)) return MAX_AMOUNT;
  if (ref.field !== 'earned' && ref.field !== 'business') return 0;

  // Tuition is deducted only up to gross work income, so earning up to it lowers the total.
  const otherWorkIncome = sumWorkIncome(replaceAmount(household, ref, 0));
  return Math.max(0, roundDown(getMonthlyTuition(household, pack)) - otherWorkIncome);
}

export function getWorstCaseAmount(ref: AmountRef): number {
  return isDeduction(ref) ? 0 : MAX_AMOUNT;
}

/** Finds, by bisection on the engine, the values of the amount at `ref` that pass the income test. */
export function findQualifyingRange(
  household: Household,
  ref: AmountRef,
  type: BenefitType,
  context: RuleContext,
): QualifyingRange {
  const fixedProperty = isPropertyAmount(ref) ? undefined : assessProperty(household, context);
  const isEligibleAt = (amount: number): boolean => {
    const reading = calculateReading(replaceAmount(household, ref, amount), context, fixedProperty);
    return getBenefitStatus(reading, type).status === 'eligible';
  };

  let passingAmount = getBestCaseAmount(household, ref, context.pack);
  let failingAmount = getWorstCaseAmount(ref);
  if (!isEligibleAt(passingAmount)) return { kind: 'never' };
  if (isEligibleAt(failingAmount)) return { kind: 'always' };

  while (Math.abs(failingAmount - passingAmount) > 1) {
    const midpoint = Math.floor((passingAmount + failingAmount) / 2);
    if (isEligibleAt(midpoint)) passingAmount = midpoint;
    else failingAmount = midpoint;
  }
  return { kind: isDeduction(ref) ? 'atLeast' : 'atMost', amount: passingAmount };
}
