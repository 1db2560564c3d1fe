import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { getPackYear } from '@/engine/rules/lookup';
import { isPackOutdated } from '@/engine/rules/select';
import { useTranslate } from '@/hooks/use-translate';
import { useRules } from '@/services/rules/queries';

/** Shown once the year of the newest pack has ended. */
export function OutdatedRulesNotice(): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  if (!isPackOutdated(pack, today)) return null;
  return (
    <Notice
      tone="warning"
      title={t('rules.outdatedTitle')}
      message={t('rules.outdatedMessage', { year: getPackYear(pack) })}
    />
  );
}
