import { assessIncome } from '@/engine/assessment/income';
import { assessProperty } from '@/engine/assessment/property';
import { calculateProvisionalReading } from '@/engine/assessment/provisional';
import { calculateReading, listRuleContexts } from '@/engine/assessment/reading';
import type { Assessment, QualifyingRange, Reading, RuleContext } from '@/engine/assessment/types';
import type { IsoDate } from '@/engine/calendar';
import { listUnknownAmounts, omitUnknownAmounts } from '@/engine/household/amounts';
import type { Household, HouseholdAnswers } from '@/engine/household/types';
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

/** Skips a car test that gives the same property total as the first. Income depends on neither. */
function calculateReadings(household: Household, contexts: RuleContext[]): Reading[] {
  const income = assessIncome(household, contexts[0].pack);
  const carTests = contexts.map((context) => ({ context, property: assessProperty(household, context) }));
  return carTests
    .filter(({ property }, index) => index === 0 || property.total !== carTests[0].property.total)
    .map(({ context, property }) => calculateReading(household, context, property, income));
}

/** The engine's entry point: recognized income, benefit statuses and payments under `pack` on `date`. */
export function assessHousehold(answers: HouseholdAnswers, pack: RulesPack, date: IsoDate): Assessment {
  const unknowns = listUnknownAmounts(answers);
  const household = omitUnknownAmounts(answers);
  const contexts = listRuleContexts(answers, pack, date);
  const [primary, ...alternatives] =
    unknowns.length === 0
      ? calculateReadings(household, contexts)
      : contexts.map((context) => calculateProvisionalReading(household, unknowns, context));
  return {
    rulesVersion: pack.version,
    householdSize: household.householdSize,
    readings: [primary, ...alternatives.filter((reading) => !isSameResult(primary, reading))],
    unknowns,
  };
}
