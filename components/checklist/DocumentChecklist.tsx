import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, type ReactNode } from 'react';

import { ChecklistActions } from '@/components/checklist/ChecklistActions';
import { DocumentItem } from '@/components/checklist/DocumentItem';
import { SituationFlags } from '@/components/checklist/SituationFlags';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { buildChecklist } from '@/engine/checklist';
import { DOCUMENT_KINDS, type RequiredDocument } from '@/engine/rules/schema';
import { useTranslate } from '@/hooks/use-translate';
import { useSaveChecklistItem } from '@/services/checklist/mutations';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

export function DocumentChecklist({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { flags, items, checkedCount } = buildChecklist(record, useRules().pack);
  const saveItem = useSaveChecklistItem();
  const profileId = record.id;

  const handleChange = useCallback(
    ({ docKey, title }: RequiredDocument, checked: boolean) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      saveItem({ profileId, docKey, title, checked });
    },
    [profileId, saveItem],
  );

  const groups = DOCUMENT_KINDS.map((kind) => ({
    kind,
    items: items.filter(({ document }) => document.kind === kind),
  }));
  return (
    <>
      <Card>
        <Typography aria-live="polite" variant="title">
          {t('checklist.progress', { checkedCount, total: items.length })}
        </Typography>
        <ProgressBar ratio={checkedCount / Math.max(1, items.length)} color="success" />
        <SituationFlags profileId={profileId} flags={flags} />
      </Card>
      {groups
        .filter((group) => group.items.length > 0)
        .map((group, index) => (
          <DeferredContent key={group.kind} isOnScreen={index === 0}>
            <Card title={t(`checklist.kind.${group.kind}`)}>
              {group.items.map((item) => (
                <DocumentItem key={item.document.docKey} onChange={handleChange} {...item} />
              ))}
            </Card>
          </DeferredContent>
        ))}
      <DeferredContent>
        <ChecklistActions profileId={profileId} />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
