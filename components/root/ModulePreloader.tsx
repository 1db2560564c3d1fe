import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { waitForPaint } from '@/lib/scheduling';

type ModuleLoader = () => unknown;

async function preloadModules(loaders: ModuleLoader[], queryClient: QueryClient): Promise<void> {
  for (const loadModule of loaders) {
    while (queryClient.isFetching() > 0) await waitForPaint();
    await waitForPaint();
    loadModule();
  }
}

/** Evaluates one module a frame while no read is under way, so that a tap does not wait for its code. */
export function ModulePreloader({ loaders }: { loaders: ModuleLoader[] }): null {
  const queryClient = useQueryClient();
  useEffect(() => {
    void preloadModules(loaders, queryClient);
  }, [loaders, queryClient]);
  return null;
}
