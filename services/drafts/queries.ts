import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { listDrafts } from '@/services/drafts/api';
import type { ProfileDraft } from '@/services/drafts/types';
import { RECORDS_KEY } from '@/services/records/queries';

export const DRAFTS_KEY = [RECORDS_KEY, 'drafts'] as const;

export function useDrafts(): UseQueryResult<ProfileDraft[]> {
  const { database } = useDependencies();
  return useQuery({ queryKey: DRAFTS_KEY, queryFn: () => listDrafts(database) });
}
