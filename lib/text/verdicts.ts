import type { TFunction } from 'i18next';

import type { QualifyingRange } from '@/engine/assessment/types';
import { selectHeadline, type BenefitVerdict } from '@/engine/assessment/verdict';
import type { BenefitType } from '@/engine/benefits';
import { describeBenefits, type Figure } from '@/lib/text/common';

/** The one sentence that answers the user's question. */
export function describeHeadline(verdicts: BenefitVerdict[], t: TFunction): string {
  const { kind, benefits } = selectHeadline(verdicts);
  return t(`headline.${kind}`, { benefits: describeBenefits(benefits, t) });
}

export function listRangeFigures(
  limits: { type: BenefitType; range?: QualifyingRange }[],
  t: TFunction,
): Figure[] {
  return limits.flatMap(({ type, range }) =>
    range ? [{ label: t(`benefit.name.${type}`), value: t(`range.${range.kind}`, range) }] : [],
  );
}
