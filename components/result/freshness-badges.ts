import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/common/Badge';
import type { RulesPack } from '@/engine/rules/schema';
import { usesOlderStandards } from '@/services/results/freshness';
import type { ResultFreshness } from '@/services/results/types';

export function listFreshnessBadges(
  result: ResultFreshness | null,
  pack: RulesPack,
  t: TFunction,
): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (result?.stale) badges.push({ label: t('saved.stale'), tone: 'warning', icon: 'refresh-circle' });
  if (result && usesOlderStandards(result, pack))
    badges.push({ label: t('saved.olderStandards'), tone: 'warning', icon: 'time' });
  return badges;
}
