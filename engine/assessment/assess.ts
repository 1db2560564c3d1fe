import { calculateProvisionalReading } from '@/engine/assessment/provisional';
import { calculateReading, listRuleContexts } from '@/engine/assessment/reading';
import type { Assessment, QualifyingRange, Reading } from '@/engine/assessment/types';
import type { IsoDate } from '@/engine/calendar';
import { listUnknownAmounts, omitUnknownAmounts } from '@/engine/household/amounts';
import type { HouseholdAnswers } from '@/engine/household/types';
import type { RulesPack } from '@/engine/rules/schema';

function isSameRange(left?: QualifyingRange, right?: QualifyingRange): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function isSameResult(left: Reading, right: Reading): boolean {
  return left.benefitStatuses.every(({ income, range }, index) => {
    const other = right.benefitStatuses[index];
    return income === other.income && isSameRange(range, other.range);
  });
}

/** The engine's entry point: recognized income, benefit statuses and payments under `pack` on `date`. */
export function assessHousehold(answers: HouseholdAnswers, pack: RulesPack, date: IsoDate): Assessment {
  const unknowns = listUnknownAmounts(answers);
  const household = omitUnknownAmounts(answers);
  const [primary, ...alternatives] = listRuleContexts(answers, pack, date).map((context) =>
    unknowns.length === 0
      ? calculateReading(household, context)
      : calculateProvisionalReading(household, unknowns, context),
  );
  return {
    rulesVersion: pack.version,
    householdSize: household.householdSize,
    readings: [primary, ...alternatives.filter((reading) => !isSameResult(primary, reading))],
    unknowns,
  };
}
