import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Database } from '@/api/database/database';
import { useDependencies } from '@/api/dependencies';
import { waitForPaint } from '@/lib/scheduling';

type Prefetch = (queryClient: QueryClient, database: Database) => Promise<void>;

/** Reads what the next screen needs each time this one has come to the front. `prefetch` must be stable. */
export function usePrefetchOnFocus(prefetch: Prefetch): void {
  const queryClient = useQueryClient();
  const { database } = useDependencies();
  useFocusEffect(
    useCallback(() => {
      void waitForPaint().then(() => prefetch(queryClient, database));
    }, [database, prefetch, queryClient]),
  );
}
