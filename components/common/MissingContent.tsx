import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { useTranslate } from '@/hooks/use-translate';
import { navigateHome } from '@/lib/navigation';

/** Shown for an unknown address or a deleted record. */
export function MissingContent(): ReactNode {
  const t = useTranslate();
  return (
    <EmptyState
      icon="compass-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('action.goHome'), onPress: navigateHome }}
    />
  );
}
