import type { IsoDate } from '@/engine/calendar';
import { getMedianShare } from '@/engine/rules/lookup';
import type { ObligationRuleId } from '@/engine/rules/rule-ids';
import type { RulesPack } from '@/engine/rules/schema';

export const OBLIGOR_BANDS = ['low', 'mid', 'high', 'unknown'] as const;

/** Besides severe disability, the situations in which the mid band passes for 의료급여. */
export const MEDICAL_EXEMPTIONS = ['youngSingleParent', 'careLeaver', 'obligorPension'] as const;

export type ObligorBand = (typeof OBLIGOR_BANDS)[number];
export type MedicalExemption = (typeof MEDICAL_EXEMPTIONS)[number];
export type ObligationOutcome = 'applies' | 'exempt' | 'exemptFromDate' | 'likelyExempt';

/** Whether the support obligation would block a benefit on the day of the check. */
export type ObligationEffect =
  | 'passes'
  | 'likelyPasses'
  | 'passesUnlessHigh'
  | 'passesIfAbolished'
  | 'officeChecks'
  | 'officeDecides'
  | 'mayBlock'
  | 'blocks';

export interface ObligationAnswers {
  hasObligor: boolean;
  severelyDisabledRecipient: boolean;
  obligorBand: ObligorBand;
  obligorHouseholdSize: number;
  medicalExemptions: MedicalExemption[];
  specialCircumstance: boolean;
}

export interface ObligationResult {
  outcome: ObligationOutcome;
  /** The abolition date, when it concerns this household. */
  effectiveDate: IsoDate | null;
  livelihood: ObligationEffect;
  medical: ObligationEffect;
  ruleIds: ObligationRuleId[];
}

type EffectByBand = Record<ObligorBand, ObligationEffect>;

const HIGH_LIMIT_EFFECTS: EffectByBand = {
  low: 'passes',
  mid: 'passes',
  high: 'blocks',
  unknown: 'passesUnlessHigh',
};
const MEDICAL_LINE_EFFECTS: EffectByBand = {
  low: 'likelyPasses',
  mid: 'mayBlock',
  high: 'blocks',
  unknown: 'officeChecks',
};

/** The obligor's monthly income at which the mid band begins. */
export function calculateMedicalLine(pack: RulesPack, applicantSize: number, obligorSize: number): number {
  const { medicalApplicantMedianRate, medicalObligorMedianRate } = pack.obligationRules.bands;
  return (
    getMedianShare(pack, applicantSize, medicalApplicantMedianRate) +
    getMedianShare(pack, obligorSize, medicalObligorMedianRate)
  );
}

/** The medical exemptions are asked, and evaluated, only for these bands. */
export function acceptsMedicalExemptions(band: ObligorBand | null): boolean {
  return band === 'mid' || band === 'unknown';
}

export function hasSpecialCircumstance(answers: ObligationAnswers | null): boolean {
  return answers !== null && answers.hasObligor && answers.specialCircumstance;
}

function selectOutcome(answers: ObligationAnswers, isAbolished: boolean): ObligationOutcome {
  if (isAbolished) return 'exempt';
  if (answers.specialCircumstance) return 'likelyExempt';
  return answers.severelyDisabledRecipient ? 'exemptFromDate' : 'applies';
}

function getBandEffect(effects: EffectByBand, answers: ObligationAnswers): ObligationEffect {
  const effect = effects[answers.obligorBand];
  return answers.specialCircumstance && (effect === 'blocks' || effect === 'mayBlock')
    ? 'officeDecides'
    : effect;
}

export function evaluateObligation(
  answers: ObligationAnswers,
  pack: RulesPack,
  date: IsoDate,
): ObligationResult {
  const ruleIds: ObligationRuleId[] = ['OBLIGATION-SCOPE'];
  if (!answers.hasObligor) {
    return { outcome: 'exempt', effectiveDate: null, livelihood: 'passes', medical: 'passes', ruleIds };
  }

  const { severelyDisabledRecipient, obligorBand, medicalExemptions } = answers;
  const { abolitionSeverelyDisabledFrom, abolitionConfirmed } = pack.obligationRules;
  const isAbolished = severelyDisabledRecipient && date >= abolitionSeverelyDisabledFrom;
  const isMedicalExempt =
    severelyDisabledRecipient || (acceptsMedicalExemptions(obligorBand) && medicalExemptions.length > 0);

  let livelihood = getBandEffect(HIGH_LIMIT_EFFECTS, answers);
  if (isAbolished && livelihood !== 'passes')
    livelihood = abolitionConfirmed ? 'passes' : 'passesIfAbolished';

  ruleIds.push('OBLIGATION-HIGH', isMedicalExempt ? 'OBLIGATION-MEDICAL-EXEMPT' : 'OBLIGATION-MEDICAL');
  if (answers.specialCircumstance) ruleIds.push('OBLIGATION-SPECIAL');
  if (severelyDisabledRecipient) ruleIds.push('OBLIGATION-ABOLITION');
  return {
    outcome: selectOutcome(answers, isAbolished),
    effectiveDate: severelyDisabledRecipient ? abolitionSeverelyDisabledFrom : null,
    livelihood,
    medical: getBandEffect(isMedicalExempt ? HIGH_LIMIT_EFFECTS : MEDICAL_LINE_EFFECTS, answers),
    ruleIds,
  };
}
