import { getBenefitStatus } from '@/engine/assessment/reading';
import type { BenefitStatus, Reading, ThresholdStatus } from '@/engine/assessment/types';
import { BENEFIT_TYPES, type BenefitType } from '@/engine/benefits';
import type { ObligationEffect, ObligationResult } from '@/engine/obligation';

export type ReadingVerdict = ThresholdStatus | 'dependsOnUnknown';
export type IncomeVerdict = ReadingVerdict | 'dependsOnCar';

export interface BenefitVerdict {
  type: BenefitType;
  /** The income test over all readings and all values of the unknown amounts. */
  income: IncomeVerdict;
  obligation: ObligationEffect | 'notApplied' | 'unchecked';
  /** Set on 교육급여 for a household that reported no school pupil. */
  lacksPupil: boolean;
  /** True when some reading can pass the income test and nothing else rules the benefit out. */
  mayQualify: boolean;
}

export interface Circumstances {
  /** Null while the obligation check is undone. */
  obligation: ObligationResult | null;
  /** Null when it was not asked. */
  hasPupil: boolean | null;
}

export interface Headline {
  kind: 'dependsOnCar' | 'dependsOnUnknown' | 'eligible' | 'close' | 'not';
  /** The benefits that the headline is about. */
  benefits: BenefitType[];
}

export function getReadingVerdict({ range, status }: BenefitStatus): ReadingVerdict {
  return range === undefined || range.kind === 'always' || range.kind === 'never'
    ? status
    : 'dependsOnUnknown';
}

export function judgeBenefit(
  type: BenefitType,
  readings: Pick<Reading, 'benefitStatuses'>[],
  circumstances: Circumstances,
): BenefitVerdict {
  const verdicts = readings.map((reading) => getReadingVerdict(getBenefitStatus(reading, type)));
  const mayPassIncomeTest = verdicts.includes('eligible') || verdicts.includes('dependsOnUnknown');
  const obligation =
    type === 'housing' || type === 'education'
      ? 'notApplied'
      : (circumstances.obligation?.[type] ?? 'unchecked');
  const lacksPupil = type === 'education' && circumstances.hasPupil === false;
  return {
    type,
    income: verdicts.every((verdict) => verdict === verdicts[0]) ? verdicts[0] : 'dependsOnCar',
    obligation,
    lacksPupil,
    mayQualify: mayPassIncomeTest && obligation !== 'blocks' && !lacksPupil,
  };
}

export function judgeBenefits(
  readings: Pick<Reading, 'benefitStatuses'>[],
  circumstances: Circumstances,
): BenefitVerdict[] {
  return BENEFIT_TYPES.map((type) => judgeBenefit(type, readings, circumstances));
}

/** Lists the benefits whose income test gives `income` and that nothing else rules out. */
function listOpenBenefits(verdicts: BenefitVerdict[], income: IncomeVerdict): BenefitType[] {
  return verdicts
    .filter((verdict) => verdict.income === income && verdict.obligation !== 'blocks' && !verdict.lacksPupil)
    .map(({ type }) => type);
}

const HEADLINE_PRIORITY = ['dependsOnCar', 'eligible', 'dependsOnUnknown', 'close'] as const;

export function selectHeadline(verdicts: BenefitVerdict[]): Headline {
  for (const kind of HEADLINE_PRIORITY) {
    const benefits = listOpenBenefits(verdicts, kind);
    if (benefits.length > 0) return { kind, benefits };
  }
  // Car tests that disagree never end in "no", even on a benefit that something else rules out.
  const disputed = verdicts.filter(({ income }) => income === 'dependsOnCar').map(({ type }) => type);
  return disputed.length > 0 ? { kind: 'dependsOnCar', benefits: disputed } : { kind: 'not', benefits: [] };
}

export function isLivelihoodBlocked(verdicts: BenefitVerdict[]): boolean {
  return verdicts.some(({ type, obligation }) => type === 'livelihood' && obligation === 'blocks');
}

/** A reading's payments go by the income test alone. These also respect the support obligation. */
export function getExpectedPayments(
  reading: Reading,
  verdicts: BenefitVerdict[],
): Record<'livelihood' | 'housing' | 'total', number> {
  const livelihood = isLivelihoodBlocked(verdicts) ? 0 : reading.livelihoodPayment;
  return { livelihood, housing: reading.housing.payment, total: livelihood + reading.housing.payment };
}

/** True when the income test or the support obligation says "no" to a benefit under some reading. */
export function hasRefusal(verdicts: BenefitVerdict[]): boolean {
  return verdicts.some(
    ({ income, obligation }) => !['eligible', 'dependsOnUnknown'].includes(income) || obligation === 'blocks',
  );
}
