import { useMemo } from 'react';

import { assessHousehold } from '@/engine/assessment/assess';
import type { Assessment } from '@/engine/assessment/types';
import { judgeBenefits, type BenefitVerdict } from '@/engine/assessment/verdict';
import { getCircumstances, type Evaluation, type EvaluationSource } from '@/engine/evaluate';
import { useRules } from '@/services/rules/queries';

// A refetched record shares its unchanged parts with the previous one, so a tick or a saved result
// does not run the engine again.

/** Judges `assessment`, which may be a saved one, with the household's current circumstances. */
export function useVerdicts(
  { obligation, flags }: EvaluationSource,
  { readings }: Assessment,
): BenefitVerdict[] {
  const { pack, today } = useRules();
  return useMemo(
    () => judgeBenefits(readings, getCircumstances({ obligation, flags }, pack, today)),
    [flags, obligation, pack, readings, today],
  );
}

export function useEvaluation(source: EvaluationSource): Evaluation {
  const { pack, today } = useRules();
  const { household } = source;
  const assessment = useMemo(() => assessHousehold(household, pack, today), [household, pack, today]);
  return { assessment, verdicts: useVerdicts(source, assessment) };
}
