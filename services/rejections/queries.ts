import { useQuery, useQueryClient, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { Database } from '@/api/database/database';
import { useDependencies } from '@/api/dependencies';
import { usePrefetchOnFocus } from '@/services/records/prefetch';
import { RECORDS_KEY } from '@/services/records/queries';
import { listRejectionCases, readAppealText, readRejectionCase } from '@/services/rejections/api';
import type { RejectionCase } from '@/services/rejections/types';

export const APPEAL_TEXT_KEY = [RECORDS_KEY, 'appealText'] as const;

export function getRejectionCaseKey(caseId: string): readonly unknown[] {
  return [RECORDS_KEY, 'rejectionCase', caseId];
}

export function useRejectionCases(profileId: string): UseQueryResult<RejectionCase[]> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: [RECORDS_KEY, 'rejectionCases', profileId],
    queryFn: () => listRejectionCases(database, profileId),
  });
}

export function useRejectionCase(caseId: string): UseQueryResult<RejectionCase | null> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: getRejectionCaseKey(caseId),
    queryFn: () => readRejectionCase(database, caseId),
  });
}

function getAppealTextOptions(database: Database, caseId: string): UseQueryOptions<string | null> {
  return { queryKey: [...APPEAL_TEXT_KEY, caseId], queryFn: () => readAppealText(database, caseId) };
}

export function usePrefetchAppealText(caseId: string): void {
  usePrefetchOnFocus(
    useCallback(
      (queryClient, database) => queryClient.prefetchQuery(getAppealTextOptions(database, caseId)),
      [caseId],
    ),
  );
}

export function useAppealText(caseId: string): UseQueryResult<string | null> {
  const queryClient = useQueryClient();
  // The next editor starts from the first value that it gets, which must not predate a pending write.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: [...APPEAL_TEXT_KEY, caseId] }),
    [caseId, queryClient],
  );
  return useQuery(getAppealTextOptions(useDependencies().database, caseId));
}
