import { assessIncome, type AssessedIncome } from '@/engine/assessment/income';
import { calculateHousingSupport, calculateLivelihoodPayment } from '@/engine/assessment/payments';
import { assessProperty, type AssessedProperty } from '@/engine/assessment/property';
import { compareWithThresholds, type Incomes } from '@/engine/assessment/thresholds';
import type { BenefitStatus, Component, Reading, RuleContext } from '@/engine/assessment/types';
import type { BenefitType } from '@/engine/benefits';
import { getYear, type IsoDate } from '@/engine/calendar';
import type { Household, HouseholdAnswers } from '@/engine/household/types';
import { roundDown, roundPreservingSum, type ExactWon } from '@/engine/money';
import { getRow, listCarTests } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

/** Returns one context for each car test that could affect the household. */
export function listRuleContexts(
  { vehicles }: HouseholdAnswers,
  pack: RulesPack,
  date: IsoDate,
): RuleContext[] {
  const carTests = vehicles.some(({ body }) => body === 'car') ? listCarTests(pack) : [pack.vehicleRules];
  return carTests.map((carTest) => ({ pack, carTest, year: getYear(date) }));
}

export function sumIncomes(income: AssessedIncome, property: AssessedProperty): Incomes<ExactWon> {
  return {
    recognizedIncome: income.total + property.total,
    medicalIncome: income.medicalTotal + property.total,
  };
}

/** A caller that already has `property` or `income` can pass them to avoid recomputing them. */
export function calculateReading(
  household: Household,
  context: RuleContext,
  property: AssessedProperty = assessProperty(household, context),
  income: AssessedIncome = assessIncome(household, context.pack),
): Reading {
  const { pack } = context;
  const exactComponents = [...income.components, ...property.components];
  const amounts = roundPreservingSum(exactComponents.map(({ amount }) => amount));
  // The only rounding of a total: down, to the won.
  const exactIncomes = sumIncomes(income, property);
  const recognizedIncome = roundDown(exactIncomes.recognizedIncome);
  const medicalIncome = roundDown(exactIncomes.medicalIncome);
  return {
    carTestRuleId: context.carTest.ruleId,
    recognizedIncome,
    medicalIncome,
    components: exactComponents.map((component, index) => ({ ...component, amount: amounts[index] })),
    benefitStatuses: compareWithThresholds(
      { recognizedIncome, medicalIncome },
      household.householdSize,
      pack,
    ),
    livelihoodPayment: calculateLivelihoodPayment(recognizedIncome, household.householdSize, pack),
    housing: calculateHousingSupport(recognizedIncome, household, pack),
  };
}

export function getBenefitStatus(
  reading: Pick<Reading, 'benefitStatuses'>,
  type: BenefitType,
): BenefitStatus {
  return getRow(reading.benefitStatuses, 'type', type);
}

export function listVehicleComponents({ components }: Reading): Component<'vehicle'>[] {
  return components.filter((component) => component.label === 'vehicle');
}
