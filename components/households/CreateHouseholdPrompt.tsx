import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { useTranslate } from '@/hooks/use-translate';
import { openProfileEditor } from '@/lib/navigation';

/** `returnsHere` makes Save come back to the current screen instead of opening the result. */
export function CreateHouseholdPrompt({ returnsHere }: { returnsHere?: boolean }): ReactNode {
  const t = useTranslate();
  const handlePress = (): void => openProfileEditor(null, returnsHere ? 'back' : 'result');
  return (
    <EmptyState
      icon="calculator-outline"
      title={t(returnsHere ? 'households.neededTitle' : 'households.emptyTitle')}
      message={t('households.emptyMessage')}
      action={{ label: t('households.create'), onPress: handlePress }}
    />
  );
}
