import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenBody } from '@/components/common/ScreenBody';
import { TabHeader } from '@/components/common/TabHeader';
import { AppFrame } from '@/components/root/AppFrame';
import { useTranslate } from '@/hooks/use-translate';
import { navigateHome } from '@/lib/navigation';

function CrashScreen({ action }: { action: ButtonProps }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TabHeader />
      <ScreenBody>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={action}
        />
      </ScreenBody>
    </>
  );
}

function ScreenCrash({ resetErrorBoundary }: { resetErrorBoundary: () => void }): ReactNode {
  const t = useTranslate();

  function handlePress(): void {
    navigateHome();
    resetErrorBoundary();
  }

  return <CrashScreen action={{ label: t('action.goHome'), onPress: handlePress }} />;
}

/** A navigator's `screenLayout`. It confines a crash to its screen, so that navigation still works. */
export function renderWithErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenCrash}>{children}</ErrorBoundary>;
}

/** For a crash outside any screen, when there is no navigator left. */
export function RootCrash({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTranslate();
  return (
    <AppFrame>
      <CrashScreen action={{ label: t('action.retry'), onPress: () => void retry() }} />
    </AppFrame>
  );
}
