import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useRecalculateOutdatedResults } from '@/services/results/mutations';
import { useOutdatedHouseholdCount } from '@/services/results/queries';
import { useRules } from '@/services/rules/queries';

/** Shown while some household's latest saved result is stale or from older standards. */
export function RecalculateAllNotice(): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const showToast = useShowToast();
  const { data: outdatedCount } = useOutdatedHouseholdCount();
  const { mutate: recalculate, isPending } = useRecalculateOutdatedResults();
  if (!outdatedCount) return null;

  const handlePress = (): void =>
    recalculate(pack, { onSuccess: (count) => showToast(t('saved.recalculated', { count })) });
  return (
    <Notice tone="warning" title={t('saved.outdatedCount', { count: outdatedCount })}>
      <Button
        icon="refresh"
        label={t(outdatedCount === 1 ? 'saved.recalculate' : 'saved.recalculateAll')}
        isBusy={isPending}
        onPress={handlePress}
      />
    </Notice>
  );
}
