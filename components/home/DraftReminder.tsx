import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { MenuRow } from '@/components/common/MenuRow';
import { useTranslate } from '@/hooks/use-translate';
import { openProfileEditor } from '@/lib/navigation';
import { useDrafts } from '@/services/drafts/queries';

/** Leads back to the latest unsaved profile. */
export function DraftReminder(): ReactNode {
  const t = useTranslate();
  const draft = useDrafts().data?.[0];
  if (!draft) return null;

  const { profileId } = draft;
  return (
    <Card>
      <MenuRow
        icon="create"
        label={t('draft.title')}
        caption={t('draft.reminder')}
        onPress={() => openProfileEditor(profileId, 'result')}
      />
    </Card>
  );
}
