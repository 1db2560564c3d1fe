import type { BenefitStatus, ThresholdStatus } from '@/engine/assessment/types';
import { BENEFIT_TYPES, type BenefitType } from '@/engine/benefits';
import { isWithinShare } from '@/engine/money';
import { getThreshold } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

export interface Incomes<Amount = number> {
  recognizedIncome: Amount;
  medicalIncome: Amount;
}

export function selectIncome<Amount>(incomes: Incomes<Amount>, type: BenefitType): Amount {
  return type === 'medical' ? incomes.medicalIncome : incomes.recognizedIncome;
}

function getThresholdStatus(income: number, threshold: number, pack: RulesPack): ThresholdStatus {
  if (income <= threshold) return 'eligible';
  return isWithinShare(income - threshold, threshold, pack.closeMarginRate) ? 'close' : 'not';
}

export function compareWithThresholds(
  incomes: Incomes,
  householdSize: number,
  pack: RulesPack,
): BenefitStatus[] {
  return BENEFIT_TYPES.map((type) => {
    const income = selectIncome(incomes, type);
    const threshold = getThreshold(pack, householdSize, type);
    return { type, income, threshold, status: getThresholdStatus(income, threshold, pack) };
  });
}
