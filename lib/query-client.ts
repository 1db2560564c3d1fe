import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a timer, would show an optimistic update one frame after its tap.
notifyManager.setScheduler(queueMicrotask);

/** All data is local: nothing pauses offline, and a query is stale only after a write invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
