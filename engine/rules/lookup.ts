import type { BenefitType } from '@/engine/benefits';
import { getYear } from '@/engine/calendar';
import type { Area, RegionClass } from '@/engine/household/types';
import { calculateShare } from '@/engine/money';
import type { RuleId } from '@/engine/rules/rule-ids';
import type { CarTest, Citation, RulesPack } from '@/engine/rules/schema';

/** Returns the row whose `key` is `value`. Validation guarantees that pack tables are complete. */
export function getRow<Row, Key extends keyof Row & string>(rows: Row[], key: Key, value: Row[Key]): Row {
  const row = rows.find((candidate) => candidate[key] === value);
  if (!row) throw new Error(`No row with ${key}=${String(value)}`);
  return row;
}

export function getPackYear(pack: RulesPack): number {
  return getYear(pack.effectiveFrom);
}

export function getMedianIncome(pack: RulesPack, householdSize: number): number {
  return getRow(pack.medianIncome, 'size', householdSize).monthlyKrw;
}

/** Every share of a median is rounded half up to the won, as in the published tables. */
export function getMedianShare(pack: RulesPack, householdSize: number, rate: number): number {
  return calculateShare(getMedianIncome(pack, householdSize), rate);
}

export function getThreshold(pack: RulesPack, householdSize: number, type: BenefitType): number {
  return getMedianShare(pack, householdSize, pack.thresholdRates[type]);
}

export function getRegionClass(pack: RulesPack, area: Area): RegionClass {
  return getRow(pack.areas, 'area', area).regionClass;
}

export function getRentCap(pack: RulesPack, householdSize: number, area: Area): number {
  const { rentZone } = getRow(pack.areas, 'area', area);
  return getRow(pack.paymentRules.rentCaps, 'size', householdSize).krwByZone[rentZone - 1];
}

/** The first test is the one that the breakdown follows. */
export function listCarTests(pack: RulesPack): CarTest[] {
  return pack.alternativeCarTest ? [pack.vehicleRules, pack.alternativeCarTest] : [pack.vehicleRules];
}

/** Returns the citations of `ruleIds` in that order, without repeats. */
export function selectCitations(citations: Citation[], ruleIds: RuleId[]): Citation[] {
  return [...new Set(ruleIds)].flatMap((ruleId) => citations.filter(({ id }) => id === ruleId));
}
