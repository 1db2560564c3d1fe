import { assessIncome, getMonthlyTuition, sumWorkIncome } from '@/engine/assessment/income';
import { findLastPassingAmount } from '@/engine/assessment/limit-search';
import { assessProperty } from '@/engine/assessment/property';
import { sumIncomes } from '@/engine/assessment/reading';
import { selectIncome, type Incomes } from '@/engine/assessment/thresholds';
import type { QualifyingRange, RuleContext } from '@/engine/assessment/types';
import { planVehicleRelief } from '@/engine/assessment/vehicle-allocation';
import { BENEFIT_TYPES, type BenefitType } from '@/engine/benefits';
import {
  isPropertyAmount,
  replaceAmount,
  type AmountField,
  type AmountRef,
} from '@/engine/household/amounts';
import type { Household } from '@/engine/household/types';
import { MAX_AMOUNT, roundDown, toExact, type ExactWon } from '@/engine/money';
import { getThreshold } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

export interface BenefitLimit {
  type: BenefitType;
  range: QualifyingRange;
}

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

/** Returns the household's incomes as a function of the amount at `ref`. The rest is computed once. */
function createIncomeFunction(
  household: Household,
  ref: AmountRef,
  context: RuleContext,
): (amount: number) => Incomes<ExactWon> {
  const plan = planVehicleRelief(household, context);
  if (!isPropertyAmount(ref)) {
    const property = assessProperty(household, context, plan);
    return (amount) =>
      sumIncomes(assessIncome(replaceAmount(household, ref, amount), context.pack), property);
  }
  const income = assessIncome(household, context.pack);
  const fixedPlan = ref.field === 'vehicleValue' ? undefined : plan;
  return (amount) =>
    sumIncomes(income, assessProperty(replaceAmount(household, ref, amount), context, fixedPlan));
}

/** Finds, for each benefit, the values of the amount at `ref` that pass its income test. */
export function findBenefitLimits(
  household: Household,
  ref: AmountRef,
  context: RuleContext,
): BenefitLimit[] {
  const calculateIncomes = createIncomeFunction(household, ref, context);
  const bestAmount = getBestCaseAmount(household, ref, context.pack);
  const worstAmount = getWorstCaseAmount(ref);
  // The four searches start with the same amounts.
  const incomesByAmount = new Map<number, Incomes<ExactWon>>();

  return BENEFIT_TYPES.map((type): BenefitLimit => {
    // Income is rounded down, so anything below the next won is within the threshold.
    const firstFailingIncome = toExact(getThreshold(context.pack, household.householdSize, type) + 1);
    const getExcess = (amount: number): number => {
      const incomes = incomesByAmount.get(amount) ?? calculateIncomes(amount);
      incomesByAmount.set(amount, incomes);
      return Number(selectIncome(incomes, type) - firstFailingIncome);
    };
    if (getExcess(bestAmount) >= 0) return { type, range: { kind: 'never' } };
    if (getExcess(worstAmount) < 0) return { type, range: { kind: 'always' } };

    const amount = findLastPassingAmount(bestAmount, worstAmount, getExcess);
    return { type, range: { kind: isDeduction(ref) ? 'atLeast' : 'atMost', amount } };
  });
}
