import { assessHousehold } from '@/engine/assessment/assess';
import type { Assessment } from '@/engine/assessment/types';
import { judgeBenefits, type BenefitVerdict, type Circumstances } from '@/engine/assessment/verdict';
import type { IsoDate } from '@/engine/calendar';
import type { ProfileContent } from '@/engine/household/profile';
import { evaluateObligation, type ObligationAnswers } from '@/engine/obligation';
import type { RulesPack } from '@/engine/rules/schema';

export interface EvaluationSource extends ProfileContent {
  /** Null while the obligation check is undone. */
  obligation: ObligationAnswers | null;
}

export interface Evaluation {
  assessment: Assessment;
  verdicts: BenefitVerdict[];
}

export function getCircumstances(
  source: Pick<EvaluationSource, 'obligation' | 'flags'>,
  pack: RulesPack,
  date: IsoDate,
): Circumstances {
  return {
    obligation: source.obligation && evaluateObligation(source.obligation, pack, date),
    hasPupil: source.flags.schoolChild,
  };
}

/** Combines the income test with the support obligation and the pupil requirement. */
export function evaluateProfile(source: EvaluationSource, pack: RulesPack, date: IsoDate): Evaluation {
  const assessment = assessHousehold(source.household, pack, date);
  return { assessment, verdicts: judgeBenefits(assessment.readings, getCircumstances(source, pack, date)) };
}
