import { startTransition, useCallback, useState, type ReactNode } from 'react';

import { ShowToastContext, type ShowToast, type Toast } from '@/hooks/use-show-toast';

/** An inline require, because the toast libraries are large and the first screen does not need them. */
export function loadToastModule(): typeof import('@/components/root/ToastOverlay') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@/components/root/ToastOverlay');
}

function LazyToastOverlay({ toast }: { toast: Toast }): ReactNode {
  const { ToastOverlay } = loadToastModule();
  return <ToastOverlay toast={toast} />;
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => startTransition(() => setToast({ message, tone })),
    [],
  );
  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && <LazyToastOverlay toast={toast} />}
    </ShowToastContext>
  );
}
