import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useDependencies } from '@/api/dependencies';
import { getKoreanDate } from '@/engine/calendar';
import { DOWNLOADED_PACKS_KEY, readDownloadedPacks } from '@/services/rules/api';
import type { DownloadedPacks, Rules } from '@/services/rules/types';

export const RulesContext = createContext<Rules | null>(null);

export function useDownloadedPacks(): UseQueryResult<DownloadedPacks> {
  const { keyValueStore, getCurrentTime } = useDependencies();
  return useQuery({
    queryKey: [DOWNLOADED_PACKS_KEY],
    queryFn: () => readDownloadedPacks(keyValueStore, getKoreanDate(getCurrentTime())),
  });
}

export function useRules(): Rules {
  const rules = use(RulesContext);
  if (!rules) throw new Error('useRules was called outside RulesContext');
  return rules;
}
