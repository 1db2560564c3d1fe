import { assessIncome, type AssessedIncome } from '@/engine/assessment/income';
import { calculateHousingSupport, calculateLivelihoodPayment } from '@/engine/assessment/payments';
import { assessProperty, type AssessedProperty } from '@/engine/assessment/property';
import { compareWithThresholds, type Incomes } from '@/engine/assessment/thresholds';
import type { BenefitStatus, Component, Reading, RuleContext } from '@/engine/assessment/types';
import type { BenefitType } from '@/engine/benefits';
import { getYear, type IsoDate } from '@/engine/calendar';
import type { Household, HouseholdAnswers } from '@/engine/household/types';
import { roundDown, roundPreservingSum } from '@/engine/money';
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

/** The only rounding of a total: down, to the won. */
export function sumIncomes(income: AssessedIncome, property: AssessedProperty): Incomes {
  return {
    recognizedIncome: roundDown(income.total + property.total),
    medicalIncome: roundDown(income.medicalTotal + property.total),
  };
}

/** A caller that varies only income can pass `property` to avoid recomputing it. */
export function calculateReading(
  household: Household,
  context: RuleContext,
  property: AssessedProperty = assessProperty(household, context),
): Reading {
  const { pack } = context;
  const income = assessIncome(household, pack);
  const exactComponents = [...income.components, ...property.components];
  const amounts = roundPreservingSum(exactComponents.map(({ amount }) => amount));
  const incomes = sumIncomes(income, property);
  const { recognizedIncome, medicalIncome } = incomes;
  return {
    carTestRuleId: context.carTest.ruleId,
    recognizedIncome,
    medicalIncome,
    components: exactComponents.map((component, index) => ({ ...component, amount: amounts[index] })),
    benefitStatuses: compareWithThresholds(incomes, household.householdSize, pack),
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
