import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DependenciesContext, type Dependencies } from '@/api/dependencies';
import { i18n } from '@/lib/i18n';
import { createQueryClient } from '@/lib/query-client';

interface Props {
  dependencies: Dependencies;
  children: ReactNode;
}

/** The providers that sit outside the router, so that they outlive a crashed screen. */
export function DependencyProviders({ dependencies, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
