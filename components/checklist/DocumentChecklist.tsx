import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { router } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { DocumentItem } from '@/components/checklist/DocumentItem';
import { SituationFlags } from '@/components/checklist/SituationFlags';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { buildChecklist } from '@/engine/checklist';
import { DOCUMENT_KINDS, type RequiredDocument } from '@/engine/rules/schema';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useResetChecklist, useSaveChecklistItem } from '@/services/checklist/mutations';
import type { HouseholdRecord } from '@/services/households/types';
import { useRules } from '@/services/rules/queries';

export function DocumentChecklist({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const showToast = useShowToast();
  const { flags, items, checkedCount } = buildChecklist(record, useRules().pack);
  const { mutate: saveItem } = useSaveChecklistItem();
  const { mutate: resetChecklist } = useResetChecklist();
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
        <Notice tone="brand" title={t('checklist.lookedUpTitle')} message={t('checklist.lookedUpMessage')} />
        <Button label={t('checklist.prepareVisit')} onPress={() => router.navigate('/visit')} />
        <ConfirmButton
          icon="refresh"
          label={t('checklist.reset')}
          message={t('checklist.resetMessage')}
          confirmLabel={t('action.reset')}
          onConfirm={() =>
            resetChecklist(profileId, { onSuccess: () => showToast(t('checklist.resetDone')) })
          }
        />
        <Disclaimer />
      </DeferredContent>
    </>
  );
}
