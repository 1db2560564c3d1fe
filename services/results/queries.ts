import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { LIST_PAGE_SIZE } from '@/constants/config';
import { flattenPages, getNextPage, RECORDS_KEY } from '@/services/records/queries';
import { countOutdatedHouseholds, listResults, readResult } from '@/services/results/api';
import type { SavedResult } from '@/services/results/types';
import { useRules } from '@/services/rules/queries';

export function useSavedResults(): UseInfiniteQueryResult<SavedResult[]> {
  const { database } = useDependencies();
  return useInfiniteQuery({
    queryKey: [RECORDS_KEY, 'results'],
    queryFn: ({ pageParam }) => listResults(database, pageParam),
    initialPageParam: { offset: 0, limit: LIST_PAGE_SIZE },
    getNextPageParam: getNextPage<SavedResult>,
    select: flattenPages<SavedResult>,
  });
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
