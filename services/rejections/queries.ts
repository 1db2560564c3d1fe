import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { RECORDS_KEY } from '@/services/records/queries';
import { listRejectionCases, readRejectionCase } from '@/services/rejections/api';
import type { RejectionCase } from '@/services/rejections/types';

export const REJECTION_CASE_KEY = [RECORDS_KEY, 'rejectionCase'] as const;

export function useRejectionCases(profileId: string): UseQueryResult<RejectionCase[]> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: [RECORDS_KEY, 'rejectionCases', profileId],
    queryFn: () => listRejectionCases(database, profileId),
  });
}

export function useRejectionCase(caseId: string | null): UseQueryResult<RejectionCase | null> {
  const { database } = useDependencies();
  return useQuery({
    queryKey: [...REJECTION_CASE_KEY, caseId],
    queryFn: () => readRejectionCase(database, caseId),
  });
}
