import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { addDays } from '@/engine/calendar';
import {
  countHouseholds,
  listHouseholds,
  readActiveHousehold,
  readHousehold,
} from '@/services/households/api';
import { findCachedHousehold, getActiveHouseholdKey, HOUSEHOLD_KEY } from '@/services/households/cache';
import type { HouseholdRecord } from '@/services/households/types';
import { flattenPages, getNextPage, RECORDS_KEY } from '@/services/records/queries';
import { useRules } from '@/services/rules/queries';
import { useSetting } from '@/services/settings/queries';

/** The household that the tools work on. The data is null when there is no household. */
export function useActiveHousehold(): UseQueryResult<HouseholdRecord | null> {
  const { database } = useDependencies();
  const profileId = useSetting('activeProfileId');
  return useQuery({
    queryKey: getActiveHouseholdKey(profileId),
    queryFn: () => readActiveHousehold(database, profileId),
  });
}

export function useHousehold(profileId: string | null): UseQueryResult<HouseholdRecord | null> {
  const queryClient = useQueryClient();
  const { database } = useDependencies();
  return useQuery({
    queryKey: [...HOUSEHOLD_KEY, 'byId', profileId],
    queryFn: () => readHousehold(database, profileId),
    initialData: () => (profileId === null ? null : findCachedHousehold(queryClient, profileId)),
  });
}

export function useHouseholdCount(): UseQueryResult<number> {
  const { database } = useDependencies();
  return useQuery({ queryKey: [RECORDS_KEY, 'householdCount'], queryFn: () => countHouseholds(database) });
}

export function useHouseholdList(
  searchText: string,
  pageSize: number,
): UseInfiniteQueryResult<HouseholdRecord[]> {
  const { database } = useDependencies();
  const { pack, today } = useRules();
  const filter = { searchText, minNoticeDate: addDays(today, -pack.appealDays), rulesVersion: pack.version };
  return useInfiniteQuery({
    queryKey: [RECORDS_KEY, 'householdList', filter, pageSize],
    queryFn: ({ pageParam }) => listHouseholds(database, filter, pageParam),
    initialPageParam: { offset: 0, limit: pageSize },
    getNextPageParam: getNextPage<HouseholdRecord>,
    select: flattenPages<HouseholdRecord>,
    placeholderData: keepPreviousData,
  });
}
