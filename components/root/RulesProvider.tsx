import { useMemo, type ReactNode } from 'react';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { selectPack } from '@/engine/rules/select';
import { useToday } from '@/hooks/use-today';
import { RulesContext, useDownloadedPacks } from '@/services/rules/queries';

/** Provides today's date and the pack in force on it. */
export function RulesProvider({ children }: { children: ReactNode }): ReactNode {
  const today = useToday();
  const downloadedPacks = useDownloadedPacks().data?.packs;
  const rules = useMemo(() => {
    const packs = [...BUNDLED_PACKS, ...(downloadedPacks ?? [])];
    return { today, packs, pack: selectPack(packs, today) };
  }, [downloadedPacks, today]);
  return <RulesContext value={rules}>{children}</RulesContext>;
}
