import { useEffect, useMemo, useRef, type ReactNode } from 'react';

import { BUNDLED_PACKS } from '@/api/bundled-packs';
import { selectPack } from '@/engine/rules/select';
import { useShowToast } from '@/hooks/use-show-toast';
import { useToday } from '@/hooks/use-today';
import { useTranslate } from '@/hooks/use-translate';
import { RulesContext, useDownloadedPacks } from '@/services/rules/queries';
import type { DownloadedPacks } from '@/services/rules/types';

const NO_DOWNLOADS: DownloadedPacks = { packs: [], hasDroppedPack: false };

/** Provides today's date and the pack in force on it. */
export function RulesProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  const showToast = useShowToast();
  const today = useToday();
  const { packs: downloadedPacks, hasDroppedPack } = useDownloadedPacks().data ?? NO_DOWNLOADS;
  const hasReportedDrop = useRef(false);

  useEffect(() => {
    if (!hasDroppedPack || hasReportedDrop.current) return;
    hasReportedDrop.current = true;
    showToast(t('update.droppedPack'), 'warning');
  }, [hasDroppedPack, showToast, t]);

  const rules = useMemo(() => {
    const packs = [...BUNDLED_PACKS, ...downloadedPacks];
    return { today, packs, pack: selectPack(packs, today) };
  }, [downloadedPacks, today]);

  return <RulesContext value={rules}>{children}</RulesContext>;
}
