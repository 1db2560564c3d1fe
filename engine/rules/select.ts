import { getYear, type IsoDate } from '@/engine/calendar';
import { getPackYear } from '@/engine/rules/lookup';
import type { RulesPack } from '@/engine/rules/schema';

/** Compares dotted integers numerically: 2027.10 is after 2027.9. */
export function compareVersions(left: string, right: string): number {
  const leftParts = left.split('.').map(Number);
  const rightParts = right.split('.').map(Number);
  for (let index = 0; index < Math.max(leftParts.length, rightParts.length); index += 1) {
    const difference = (leftParts[index] ?? 0) - (rightParts[index] ?? 0);
    if (difference !== 0) return difference;
  }
  return 0;
}

function compareNewestFirst(left: RulesPack, right: RulesPack): number {
  if (left.effectiveFrom !== right.effectiveFrom) return left.effectiveFrom < right.effectiveFrom ? 1 : -1;
  return compareVersions(right.version, left.version);
}

/**
 * Returns the pack in force on `date`: the latest `effectiveFrom`, then the highest version, then
 * the first in `packs`. Before every pack it returns the one that takes effect first.
 */
export function selectPack(packs: RulesPack[], date: IsoDate): RulesPack {
  const newestFirst = [...packs].sort(compareNewestFirst);
  const earliestDate = newestFirst[newestFirst.length - 1].effectiveFrom;
  return newestFirst.filter(
    ({ effectiveFrom }) => effectiveFrom <= date || effectiveFrom === earliestDate,
  )[0];
}

/** True when `candidate` has a higher version than the pack it would replace on its first day. */
export function isPackUpdate(candidate: RulesPack, packs: RulesPack[]): boolean {
  return compareVersions(candidate.version, selectPack(packs, candidate.effectiveFrom).version) > 0;
}

/** Returns the pack in force at the end of the year before `pack`'s, if there is one. */
export function findPreviousYearPack(packs: RulesPack[], pack: RulesPack): RulesPack | null {
  const previousYear = getPackYear(pack) - 1;
  const previousPack = selectPack(packs, `${previousYear}-12-31`);
  return getPackYear(previousPack) === previousYear ? previousPack : null;
}

/** True after the pack's year has ended, when newer standards may exist. */
export function isPackOutdated(pack: RulesPack, today: IsoDate): boolean {
  return getYear(today) > getPackYear(pack);
}
