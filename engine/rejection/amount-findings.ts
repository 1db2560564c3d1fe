import { countPublicTransfers } from '@/engine/assessment/income';
import { calculateReading, getBenefitStatus, listVehicleComponents } from '@/engine/assessment/reading';
import type { BenefitStatus, Component, RuleContext } from '@/engine/assessment/types';
import type { Household } from '@/engine/household/types';
import { applyRate, sumWon, toExact } from '@/engine/money';
import type { Finding, IncomeComparison } from '@/engine/rejection/types';

/** The household under one car test, and its status for the refused benefit. */
export interface Baseline {
  household: Household;
  context: RuleContext;
  status: BenefitStatus;
}

type Effect = Pick<Finding, 'isSupported' | 'isDecisive' | 'impact'>;

function recalculateIncome({ household, context, status }: Baseline, changes: Partial<Household>): number {
  return getBenefitStatus(calculateReading({ ...household, ...changes }, context), status.type).income;
}

function compareWithout(baseline: Baseline, removal: Partial<Household>): IncomeComparison {
  const { income, threshold } = baseline.status;
  return { incomeWith: income, incomeWithout: recalculateIncome(baseline, removal), threshold };
}

function measureEffect({ incomeWith, incomeWithout, threshold }: IncomeComparison): Effect {
  return {
    isSupported: incomeWith > threshold && incomeWith > incomeWithout,
    isDecisive: incomeWith > threshold && incomeWithout <= threshold,
    impact: incomeWith - incomeWithout,
  };
}

function examineIncome(baseline: Baseline): Finding {
  const evidence = compareWithout(baseline, {
    earners: [],
    publicTransfers: [],
    privateTransfer: 0,
    propertyIncome: 0,
  });
  return {
    category: 'income',
    fixKey: 'income',
    evidence,
    ruleIds: ['INCOME-WORK', 'INCOME-EXPENSES'],
    ...measureEffect(evidence),
  };
}

function examineProperty(baseline: Baseline): Finding {
  const evidence = compareWithout(baseline, { home: 0, deposit: 0, other: 0 });
  return {
    category: 'property',
    fixKey: 'property',
    evidence,
    ruleIds: ['ASSET-CONVERSION', 'ASSET-DEBTS'],
    ...measureEffect(evidence),
  };
}

function examineFinancialAssets(baseline: Baseline): Finding {
  const { financialDeduction: deduction, procedure } = baseline.context.pack;
  const amount = baseline.household.financial;
  const comparison = compareWithout(baseline, { financial: 0 });
  const effect = measureEffect(comparison);
  const isNearDeduction =
    toExact(Math.abs(amount - deduction)) <=
    applyRate(toExact(deduction), procedure.nearFinancialDeductionRate);
  return {
    category: 'financial',
    fixKey: 'financial',
    evidence: { ...comparison, amount, deduction },
    ruleIds: ['ASSET-FINANCIAL'],
    ...effect,
    isSupported: effect.isSupported || isNearDeduction,
  };
}

/** Compares the correct total with the total of an office that counted every transfer in full. */
function examinePublicTransfers(baseline: Baseline): Finding {
  const { household, context, status } = baseline;
  const transfers = countPublicTransfers(household, context.pack).filter((row) => row.counted < row.amount);
  const excludedAmount = sumWon(transfers.map(({ amount, counted }) => amount - counted));
  // `propertyIncome` is the one income that every pack counts in full.
  const incomeWith = recalculateIncome(baseline, {
    propertyIncome: household.propertyIncome + excludedAmount,
  });
  const comparison = { incomeWith, incomeWithout: status.income, threshold: status.threshold };
  return {
    category: 'publicTransfer',
    fixKey: 'publicTransfer',
    evidence: { ...comparison, transfers },
    ruleIds: ['INCOME-PUBLIC'],
    ...measureEffect(comparison),
    isSupported: excludedAmount > 0,
  };
}

function examineVehicleGroup(baseline: Baseline, group: Component<'vehicle'>[]): Finding {
  const vehicles = group.map(({ operands }) => operands);
  const remaining = baseline.household.vehicles.filter(
    (_, index) => !vehicles.some((row) => row.index === index),
  );
  const comparison = compareWithout(baseline, { vehicles: remaining });
  return {
    category: 'vehicle',
    fixKey: 'vehicle',
    evidence: { ...comparison, vehicles },
    ruleIds: [...group.flatMap(({ ruleIds }) => ruleIds), 'VEHICLE-DISCRETION'],
    ...measureEffect(comparison),
  };
}

/** Reports each full-rate vehicle that decides the outcome alone, or else all of them together. */
function examineVehicles(baseline: Baseline): Finding[] {
  const components = listVehicleComponents(calculateReading(baseline.household, baseline.context));
  const fullRate = components.filter(({ operands }) => operands.treatment === 'full');
  if (fullRate.length === 0) return [examineVehicleGroup(baseline, components)];

  const decisive = fullRate
    .map((component) => examineVehicleGroup(baseline, [component]))
    .filter(({ isDecisive }) => isDecisive);
  return decisive.length > 0 ? decisive : [examineVehicleGroup(baseline, fullRate)];
}

/** Examines every category that is measured in won. */
export function listAmountFindings(baseline: Baseline): Finding[] {
  const specific = [
    ...examineVehicles(baseline),
    examinePublicTransfers(baseline),
    examineFinancialAssets(baseline),
  ];
  const general = [examineIncome(baseline), examineProperty(baseline)];
  const isExplained = [...specific, ...general].some(({ isDecisive }) => isDecisive);
  // Nearly everyone has some income. It is not a cause when it is modest and something else decides.
  const isIncidental = ({ isDecisive, impact }: Finding): boolean =>
    isExplained && !isDecisive && impact <= baseline.status.threshold;
  return [
    ...specific,
    ...general.map((finding) => (isIncidental(finding) ? { ...finding, isSupported: false } : finding)),
  ];
}
