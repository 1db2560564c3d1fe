import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { DependenciesContext, type Dependencies } from '@/api/dependencies';
import { AppearanceProvider } from '@/components/root/AppearanceProvider';
import { RulesProvider } from '@/components/root/RulesProvider';
import { useStartup } from '@/components/root/use-startup';
import { createQueryClient } from '@/lib/query-client';
import { useSettings } from '@/services/settings/queries';

interface Props {
  dependencies: Dependencies;
  children: ReactNode;
}

/** Renders no screen during start-up. The locale is read while SQLite is still opening. */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const hasStarted = useStartup();
  const { isPending: areSettingsPending } = useSettings();
  if (areSettingsPending && !hasStarted) return null;
  return <AppearanceProvider>{hasStarted && children}</AppearanceProvider>;
}

/** The providers that sit outside the router, so that they outlive a crashed screen. */
export function AppProviders({ dependencies, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={queryClient}>
        <RulesProvider>
          <StartupGate>{children}</StartupGate>
        </RulesProvider>
      </QueryClientProvider>
    </DependenciesContext>
  );
}
