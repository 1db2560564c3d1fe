import type { RulesPack } from '@/engine/rules/schema';
import { compareVersions } from '@/engine/rules/select';
import type { ResultFreshness } from '@/services/results/types';

export function usesOlderStandards(result: ResultFreshness, pack: RulesPack): boolean {
  return compareVersions(result.rulesVersion, pack.version) < 0;
}

export function isResultOutdated(result: ResultFreshness, pack: RulesPack): boolean {
  return result.stale || usesOlderStandards(result, pack);
}
