import type { MedicalExemption, ObligationAnswers, ObligorBand } from '@/engine/obligation';
import type { HouseholdRecord } from '@/services/households/types';

/** Null means unanswered. */
export interface ObligationFormState {
  hasObligor: boolean | null;
  severelyDisabledRecipient: boolean | null;
  obligorBand: ObligorBand | null;
  specialCircumstance: boolean | null;
  applicantHouseholdSize: number;
  obligorHouseholdSize: number;
  medicalExemptions: MedicalExemption[];
}

/** The answer that each step requires. */
export const OBLIGATION_STEPS = [
  'hasObligor',
  'severelyDisabledRecipient',
  'obligorBand',
  'specialCircumstance',
] as const;

export function createObligationFormState(record: HouseholdRecord | null): ObligationFormState {
  return {
    hasObligor: record?.obligation?.hasObligor ?? null,
    severelyDisabledRecipient: record?.flags.severelyDisabled ?? null,
    obligorBand: null,
    specialCircumstance: null,
    applicantHouseholdSize: record?.household.householdSize ?? 1,
    obligorHouseholdSize: 1,
    medicalExemptions: [],
    ...(record?.obligation?.hasObligor ? record.obligation : {}),
  };
}

/** Without an obligor the later questions are skipped. The engine does not evaluate their defaults. */
export function toObligationAnswers(state: ObligationFormState): ObligationAnswers {
  return {
    hasObligor: state.hasObligor === true,
    severelyDisabledRecipient: state.severelyDisabledRecipient === true,
    obligorBand: state.obligorBand ?? 'unknown',
    obligorHouseholdSize: state.obligorHouseholdSize,
    medicalExemptions: state.medicalExemptions,
    specialCircumstance: state.specialCircumstance === true,
  };
}
