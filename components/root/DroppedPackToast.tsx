import { useEffect, useRef } from 'react';

import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useDownloadedPacks } from '@/services/rules/queries';

/** Says, once, that a stored pack no longer validated and was removed. */
export function DroppedPackToast(): null {
  const t = useTranslate();
  const showToast = useShowToast();
  const hasDroppedPack = useDownloadedPacks().data?.hasDroppedPack;
  const isReported = useRef(false);

  useEffect(() => {
    if (!hasDroppedPack || isReported.current) return;
    isReported.current = true;
    showToast(t('update.droppedPack'), 'warning');
  }, [hasDroppedPack, showToast, t]);

  return null;
}
