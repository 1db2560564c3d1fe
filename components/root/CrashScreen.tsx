import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { ScreenBody } from '@/components/common/ScreenBody';
import { TabHeader } from '@/components/common/TabHeader';
import { AppFrame } from '@/components/root/AppFrame';
import { useTranslate } from '@/hooks/use-translate';
import { navigateHome } from '@/lib/navigation';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();

  function handleRestart(): void {
    navigateHome();
    void retry();
  }

  return (
    <AppFrame>
      <TabHeader />
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('action.goHome'), onPress: handleRestart }}
        />
      </ScreenBody>
    </AppFrame>
  );
}
