import { assessProperty } from '@/engine/assessment/property';
import { findBenefitLimits, type BenefitLimit } from '@/engine/assessment/qualifying-range';
import { calculateReading, getBenefitStatus, listRuleContexts } from '@/engine/assessment/reading';
import type { BenefitStatus, RuleContext } from '@/engine/assessment/types';
import type { IsoDate } from '@/engine/calendar';
import { getCircumstances, type EvaluationSource } from '@/engine/evaluate';
import { omitUnknownAmounts, replaceAmount } from '@/engine/household/amounts';
import type { EarnerGroup, Household } from '@/engine/household/types';
import type { RulesPack } from '@/engine/rules/schema';

export interface WageScenario {
  household: Household;
  /** The earner whose wage varies. */
  earnerIndex: number;
  context: RuleContext;
  /** True when the support obligation blocks 생계급여 at every wage. */
  isLivelihoodBlocked: boolean;
}

export interface WagePoint {
  wage: number;
  livelihoodPayment: number;
  housingPayment: number;
  /** The wage plus both payments. */
  total: number;
  benefitStatuses: BenefitStatus[];
}

/** The limits and the wage curve under one car test. */
export interface WhatIfReading {
  scenario: WageScenario;
  wageLimits: BenefitLimit[];
  savingsLimits: BenefitLimit[];
  /** Set when the profile does not say whether anyone can work, and the answer would change a limit. */
  noWorkSavingsLimits: BenefitLimit[] | null;
  curve: WagePoint[];
}

export const WAGE_STEP = 100_000;

const CURVE_SEGMENT_COUNT = 30;
const MIN_CURVE_WAGE = 20 * WAGE_STEP;
const CURVE_HEADROOM = 1.15;

function findNoWorkSavingsLimits(
  household: Household,
  savingsLimits: BenefitLimit[],
  context: RuleContext,
): BenefitLimit[] | null {
  if (household.nobodyCanWork !== null) return null;

  const noWorkHousehold = { ...household, nobodyCanWork: true };
  const passesOverLimit = savingsLimits.some(({ type, range }) => {
    if (range.kind !== 'atMost') return false;
    const reading = calculateReading({ ...noWorkHousehold, financial: range.amount + 1 }, context);
    return getBenefitStatus(reading, type).status === 'eligible';
  });
  return passesOverLimit ? findBenefitLimits(noWorkHousehold, { field: 'financial' }, context) : null;
}

export function isOverAtAnyAmount(limits: BenefitLimit[]): boolean {
  return limits.every(({ range }) => range.kind === 'never');
}

export function listLimitAmounts(limits: BenefitLimit[]): number[] {
  return limits.flatMap(({ range }) => (range.kind === 'atMost' ? [range.amount] : []));
}

export function calculateWagePoints(scenario: WageScenario, wages: number[]): WagePoint[] {
  const { household, earnerIndex, context, isLivelihoodBlocked } = scenario;
  const property = assessProperty(household, context);
  return wages.map((wage) => {
    const changed = replaceAmount(household, { field: 'earned', index: earnerIndex }, wage);
    const reading = calculateReading(changed, context, property);
    const livelihoodPayment = isLivelihoodBlocked ? 0 : reading.livelihoodPayment;
    const housingPayment = reading.housing.payment;
    const total = wage + livelihoodPayment + housingPayment;
    return { wage, livelihoodPayment, housingPayment, total, benefitStatuses: reading.benefitStatuses };
  });
}

/** Samples evenly spaced wages from 0 to past the last limit. */
function calculateWageCurve(scenario: WageScenario, limits: BenefitLimit[]): WagePoint[] {
  const lastLimit = Math.max(0, ...listLimitAmounts(limits));
  const maxWage = Math.max(MIN_CURVE_WAGE, Math.ceil((lastLimit * CURVE_HEADROOM) / WAGE_STEP) * WAGE_STEP);
  const wages = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    Math.round((maxWage * index) / CURVE_SEGMENT_COUNT),
  );
  return calculateWagePoints(scenario, wages);
}

/**
 * Finds each benefit's highest wage and highest savings, once for each car test that changes them.
 * `earner` is the index of a current earner, or the group of a member who would start to work.
 */
export function exploreWhatIf(
  source: EvaluationSource,
  earner: number | EarnerGroup,
  pack: RulesPack,
  date: IsoDate,
): WhatIfReading[] {
  const current = omitUnknownAmounts(source.household);
  const isNewEarner = typeof earner === 'string';
  const earners = isNewEarner
    ? [...current.earners, { groups: [earner], earned: 0, business: 0 }]
    : current.earners;
  const household = { ...current, earners };
  const earnerIndex = isNewEarner ? current.earners.length : earner;
  const isLivelihoodBlocked = getCircumstances(source, pack, date).obligation?.livelihood === 'blocks';

  const [primary, ...alternatives] = listRuleContexts(household, pack, date).map((context) => {
    const scenario = { household, earnerIndex, context, isLivelihoodBlocked };
    const wageLimits = findBenefitLimits(household, { field: 'earned', index: earnerIndex }, context);
    const savingsLimits = findBenefitLimits(household, { field: 'financial' }, context);
    const noWorkSavingsLimits = findNoWorkSavingsLimits(household, savingsLimits, context);
    return {
      scenario,
      wageLimits,
      savingsLimits,
      noWorkSavingsLimits,
      curve: calculateWageCurve(scenario, wageLimits),
    };
  });
  const serializeLimits = (reading: WhatIfReading): string =>
    JSON.stringify([reading.wageLimits, reading.savingsLimits]);
  return [
    primary,
    ...alternatives.filter((reading) => serializeLimits(reading) !== serializeLimits(primary)),
  ];
}
