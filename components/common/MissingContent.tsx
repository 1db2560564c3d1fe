import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { navigateHome } from '@/lib/navigation';

/** Shown for an unknown address or a deleted record. */
export function MissingContent(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="compass-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('action.goHome'), onPress: navigateHome }}
    />
  );
}
