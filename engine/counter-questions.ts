import { listVehicleComponents } from '@/engine/assessment/reading';
import type { Assessment } from '@/engine/assessment/types';
import type { EvaluationSource } from '@/engine/evaluate';
import { acceptsMedicalExemptions, hasSpecialCircumstance } from '@/engine/obligation';
import type { RuleId } from '@/engine/rules/rule-ids';

/** In order of importance. */
const QUESTION_RULES = {
  carTest: ['VEHICLE-CAR-HANDBOOK'],
  specialCircumstance: ['OBLIGATION-SPECIAL'],
  businessVehicle: ['VEHICLE-BUSINESS'],
  disabilityVehicle: ['VEHICLE-DISABILITY'],
  vehicleDiscretion: ['VEHICLE-DISCRETION'],
  abolition: ['OBLIGATION-ABOLITION'],
  medicalExemption: ['OBLIGATION-MEDICAL-EXEMPT'],
  excludedTransfer: ['INCOME-PUBLIC'],
  earnedDeduction: ['INCOME-WORK'],
  noWork: ['ASSET-NO-WORK'],
  expenses: ['INCOME-EXPENSES'],
  debts: ['ASSET-DEBTS'],
  writtenDecision: ['APPLICATION'],
} satisfies Record<string, RuleId[]>;

type QuestionTopic = keyof typeof QUESTION_RULES;

export interface CounterQuestion {
  topic: QuestionTopic;
  ruleIds: RuleId[];
}

/** Lists what this household should ask at the office, the most important first. */
export function listCounterQuestions(
  { household, obligation }: EvaluationSource,
  { readings }: Assessment,
): CounterQuestion[] {
  const { components } = readings[0];
  const band = obligation?.hasObligor ? obligation.obligorBand : null;
  const isRelevant: Record<QuestionTopic, boolean> = {
    carTest: readings.length > 1,
    specialCircumstance: hasSpecialCircumstance(obligation),
    businessVehicle: household.vehicles.some(({ purpose }) => purpose === 'business'),
    disabilityVehicle: household.vehicles.some(({ purpose }) => purpose === 'disabilityUse'),
    vehicleDiscretion: readings
      .flatMap(listVehicleComponents)
      .some(({ operands }) => operands.treatment === 'full'),
    abolition: household.severelyDisabled && (band === 'high' || band === 'unknown'),
    medicalExemption: acceptsMedicalExemptions(band),
    excludedTransfer: components.some(
      (row) =>
        row.label === 'otherIncome' &&
        row.operands.publicTransfers.some(({ amount, counted }) => counted < amount),
    ),
    earnedDeduction: household.earners.length > 0,
    noWork: household.nobodyCanWork === true,
    expenses: components.some(({ label }) => label === 'expenses'),
    debts: household.debts !== 0,
    writtenDecision: true,
  };
  return (Object.keys(QUESTION_RULES) as QuestionTopic[])
    .filter((topic) => isRelevant[topic])
    .map((topic) => ({ topic, ruleIds: QUESTION_RULES[topic] }));
}
