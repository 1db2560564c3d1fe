import { startTransition, useCallback, useState, type ReactNode } from 'react';

import { loadToastModule } from '@/components/root/lazy-modules';
import { ShowToastContext, type ShowToast, type Toast } from '@/hooks/use-show-toast';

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
