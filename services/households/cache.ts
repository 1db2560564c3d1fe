import type { QueryClient } from '@tanstack/react-query';

import type { HouseholdRecord } from '@/services/households/types';
import { RECORDS_KEY } from '@/services/records/queries';

/** The prefix of the queries that hold one `HouseholdRecord`. */
export const HOUSEHOLD_KEY = [RECORDS_KEY, 'household'] as const;

export function getActiveHouseholdKey(profileId: string | null): readonly unknown[] {
  return [...HOUSEHOLD_KEY, 'active', profileId];
}

export function findCachedHousehold(
  queryClient: QueryClient,
  profileId: string,
): HouseholdRecord | undefined {
  const entries = queryClient.getQueriesData<HouseholdRecord | null>({
    queryKey: HOUSEHOLD_KEY,
    stale: false,
  });
  return entries.map(([, record]) => record).find((record) => record?.id === profileId) ?? undefined;
}

/** Shows a write without waiting for a read. The refetch after every write restores the stored state. */
export function updateCachedHousehold(
  queryClient: QueryClient,
  profileId: string,
  getChanges: (record: HouseholdRecord) => Partial<HouseholdRecord>,
): void {
  void queryClient.cancelQueries({ queryKey: HOUSEHOLD_KEY });
  queryClient.setQueriesData<HouseholdRecord | null>({ queryKey: HOUSEHOLD_KEY }, (record) =>
    record?.id === profileId ? { ...record, ...getChanges(record) } : record,
  );
}
