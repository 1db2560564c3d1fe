import type { Assessment, Component } from '@/engine/assessment/types';
import { sumWon } from '@/engine/money';
import { getMedianShare } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

export interface SupportProgramme {
  name: 'nearPoverty' | 'emergency';
  incomeLimit: number;
}

/** The row's income before the earned deduction. Property does not count. */
function getPlainIncome(component: Component): number {
  if (component.label === 'earnedIncome') return sumWon(component.operands.earners.map(({ gross }) => gross));
  return component.label === 'otherIncome' ? component.amount : 0;
}

/** Returns 차상위 if `recognizedIncome` fits it, and otherwise nothing. */
export function listNearPovertySupport(
  recognizedIncome: number,
  householdSize: number,
  pack: RulesPack,
): SupportProgramme[] {
  const incomeLimit = getMedianShare(pack, householdSize, pack.otherSupport.nearPovertyMedianRate);
  return recognizedIncome <= incomeLimit ? [{ name: 'nearPoverty', incomeLimit }] : [];
}

/** Lists 차상위 and 긴급복지 where the household's figures fit under any reading. */
export function listOtherSupport(
  { readings, householdSize }: Assessment,
  pack: RulesPack,
): SupportProgramme[] {
  const lowestIncome = Math.min(...readings.map(({ recognizedIncome }) => recognizedIncome));
  const programmes = listNearPovertySupport(lowestIncome, householdSize, pack);
  const incomeLimit = getMedianShare(pack, householdSize, pack.otherSupport.emergencyMedianRate);
  const plainIncome = sumWon(readings[0].components.map(getPlainIncome));
  return plainIncome <= incomeLimit ? [...programmes, { name: 'emergency', incomeLimit }] : programmes;
}
