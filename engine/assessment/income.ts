import type { EarnerOperands, ExactComponent, OperandsByLabel } from '@/engine/assessment/types';
import type { Earner, EarnerGroup, Household } from '@/engine/household/types';
import {
  multiplyWon,
  divideByMonths,
  minExact,
  roundDown,
  subtractClamped,
  sumExact,
  sumWon,
  toExact,
  type ExactWon,
} from '@/engine/money';
import { getMedianShare, getRow } from '@/engine/rules/lookup';
import type { RuleId } from '@/engine/rules/rule-ids';
import type { RulesPack } from '@/engine/rules/schema';

export interface AssessedIncome {
  components: ExactComponent[];
  total: ExactWon;
  /** The assessed income for 의료급여, whose general earned deduction differs. */
  medicalTotal: ExactWon;
}

interface EarnerDeduction {
  group: EarnerGroup;
  fixedKrw: number;
  rate: number;
}

interface CountedEarnings {
  amount: ExactWon;
  deduction: EarnerDeduction;
}

export function sumWorkIncome(household: Household): number {
  return sumWon(household.earners.map(({ earned, business }) => earned + business));
}

/** Applies the most favourable of the earner's deductions. */
function countEarnings(earner: Earner, generalRate: number, pack: RulesPack): CountedEarnings {
  const { deductsBusinessIncome, earnerGroups } = pack.incomeRules;
  const undeducted = deductsBusinessIncome ? 0 : earner.business;
  const deductible = earner.earned + earner.business - undeducted;
  const deductions: EarnerDeduction[] = [
    ...earnerGroups.filter(({ group }) => earner.groups.includes(group)),
    { group: 'general', fixedKrw: 0, rate: generalRate },
  ];
  const { deduction, amount } = deductions
    .map((candidate) => ({
      deduction: candidate,
      amount: multiplyWon(Math.max(0, deductible - candidate.fixedKrw), 1 - candidate.rate),
    }))
    .reduce((lowest, candidate) => (candidate.amount < lowest.amount ? candidate : lowest));
  return { deduction, amount: amount + toExact(undeducted) };
}

function assessEarnedIncome({ earners }: Household, pack: RulesPack): ExactComponent {
  const earnings = earners.map((earner) => countEarnings(earner, pack.earnedIncomeDeductionRate, pack));
  const operands = earnings.map(({ amount, deduction }, index): EarnerOperands => ({
    gross: earners[index].earned + earners[index].business,
    group: deduction.group,
    fixedDeduction: deduction.fixedKrw,
    rate: deduction.rate,
    counted: roundDown(amount),
  }));
  return {
    label: 'earnedIncome',
    amount: sumExact(earnings.map(({ amount }) => amount)),
    ruleIds: ['INCOME-WORK'],
    operands: { earners: operands },
  };
}

/** Rows of one kind are added first, so splitting an amount over two rows changes nothing. */
export function countPublicTransfers(
  { publicTransfers }: Household,
  pack: RulesPack,
): OperandsByLabel['otherIncome']['publicTransfers'] {
  const kinds = [...new Set(publicTransfers.map(({ kind }) => kind))];
  return kinds.map((kind) => {
    const rule = getRow(pack.incomeRules.publicTransfers, 'kind', kind);
    const amount = sumWon(publicTransfers.filter((row) => row.kind === kind).map((row) => row.amount));
    const allowance = getMedianShare(pack, 1, rule.allowanceMedianRate);
    return { kind, amount, counted: rule.counted ? Math.max(0, amount - allowance) : 0 };
  });
}

export function getPrivateTransferAllowance(pack: RulesPack, householdSize: number): number {
  return getMedianShare(pack, householdSize, pack.incomeRules.privateTransferAllowanceRate);
}

function assessOtherIncome(household: Household, pack: RulesPack): ExactComponent {
  const { privateTransfer, propertyIncome } = household;
  const publicTransfers = countPublicTransfers(household, pack);
  const allowance = getPrivateTransferAllowance(pack, household.householdSize);
  const counted = household.privateTransferIsRegular === false ? 0 : Math.max(0, privateTransfer - allowance);

  const ruleIds: RuleId[] = ['INCOME-PUBLIC'];
  if (privateTransfer > 0) ruleIds.push('INCOME-PRIVATE');
  if (propertyIncome > 0) ruleIds.push('INCOME-PROPERTY');
  return {
    label: 'otherIncome',
    amount: toExact(sumWon(publicTransfers.map((row) => row.counted)) + counted + propertyIncome),
    ruleIds,
    operands: {
      publicTransfers,
      privateTransfer: { amount: privateTransfer, allowance, counted },
      propertyIncome,
    },
  };
}

export function getMonthlyTuition(household: Household, pack: RulesPack): ExactWon {
  return divideByMonths(toExact(household.tuition), pack.incomeRules.tuitionMonths);
}

export function assessIncome(household: Household, pack: RulesPack): AssessedIncome {
  const { medicalCosts, pensionContribution } = household;
  const { pensionContributionRate: pensionRate, medicalEarnedDeductionRate } = pack.incomeRules;
  const earned = assessEarnedIncome(household, pack);
  const other = assessOtherIncome(household, pack);
  const pension = multiplyWon(pensionContribution, pensionRate);
  const tuition = minExact(getMonthlyTuition(household, pack), toExact(sumWorkIncome(household)));
  const expenses = toExact(medicalCosts) + pension + tuition;

  const components = [earned, other];
  if (expenses > 0n) {
    components.push({
      label: 'expenses',
      amount: -minExact(expenses, earned.amount + other.amount),
      ruleIds: ['INCOME-EXPENSES'],
      operands: {
        medicalCosts,
        pensionContribution: roundDown(pension),
        pensionRate,
        tuition: roundDown(tuition),
      },
    });
  }
  const medicalEarned = sumExact(
    household.earners.map((earner) => countEarnings(earner, medicalEarnedDeductionRate, pack).amount),
  );
  return {
    components,
    total: subtractClamped(earned.amount + other.amount, expenses),
    medicalTotal: subtractClamped(medicalEarned + other.amount, expenses),
  };
}
