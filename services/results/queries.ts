import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/api/database/database';
import { useDependencies } from '@/api/dependencies';
import { LIST_PAGE_SIZE } from '@/constants/config';
import { flattenPages, getNextPage, RECORDS_KEY, type PagedQueryOptions } from '@/services/records/queries';
import { countOutdatedHouseholds, listResults, readResult } from '@/services/results/api';
import type { SavedResult } from '@/services/results/types';
import { useRules } from '@/services/rules/queries';

function getResultListOptions(database: Database): PagedQueryOptions<SavedResult> {
  return {
    queryKey: [RECORDS_KEY, 'results'],
    queryFn: ({ pageParam }) => listResults(database, pageParam),
    initialPageParam: { offset: 0, limit: LIST_PAGE_SIZE },
    getNextPageParam: getNextPage,
    select: flattenPages,
  };
}

export function useSavedResults(): UseInfiniteQueryResult<SavedResult[]> {
  return useInfiniteQuery(getResultListOptions(useDependencies().database));
}

export function prefetchSavedResults(queryClient: QueryClient, database: Database): Promise<void> {
  return queryClient.prefetchInfiniteQuery(getResultListOptions(database));
}

export function useSavedResult(resultId: string): UseQueryResult<SavedResult | null> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: [RECORDS_KEY, 'result', resultId],
    queryFn: () => readResult(database, resultId),
  });
}

export function useOutdatedHouseholdCount(): UseQueryResult<number> {
  const { database } = useDependencies();
  const { pack } = useRules();
  return useQuery({
    queryKey: [RECORDS_KEY, 'outdatedHouseholdCount', pack.version],
    queryFn: () => countOutdatedHouseholds(database, pack),
  });
}
