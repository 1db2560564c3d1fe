import type { ReactNode } from 'react';

import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/constants/theme';
import type { BenefitVerdict, IncomeVerdict } from '@/engine/assessment/verdict';
import { useTranslate } from '@/hooks/use-translate';

export const VERDICT_TONES: Record<IncomeVerdict, Tone> = {
  eligible: 'success',
  close: 'warning',
  not: 'danger',
  dependsOnCar: 'brand',
  dependsOnUnknown: 'brand',
};

export const OBLIGATION_TONES: Record<BenefitVerdict['obligation'], Tone> = {
  notApplied: 'success',
  passes: 'success',
  likelyPasses: 'success',
  passesUnlessHigh: 'success',
  passesIfAbolished: 'brand',
  unchecked: 'neutral',
  officeChecks: 'brand',
  officeDecides: 'brand',
  mayBlock: 'warning',
  blocks: 'danger',
};

interface Props {
  verdict: IncomeVerdict;
  /** True when the support obligation or the lack of a pupil rules the benefit out. */
  isRuledOut?: boolean;
}

export function VerdictBadge({ verdict, isRuledOut }: Props): ReactNode {
  const t = useTranslate();
  if (verdict === 'eligible' && isRuledOut)
    return <Badge tone="neutral" icon="remove-circle" label={t('verdict.incomeOnly')} />;
  return <Badge tone={VERDICT_TONES[verdict]} label={t(`verdict.${verdict}`)} />;
}
