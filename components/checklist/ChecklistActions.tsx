import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { Notice } from '@/components/common/Notice';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useResetChecklist } from '@/services/checklist/mutations';

export const ChecklistActions = memo(function ChecklistActions({
  profileId,
}: {
  profileId: string;
}): ReactNode {
  const t = useTranslate();
  const showToast = useShowToast();
  const { mutate: resetChecklist } = useResetChecklist();
  return (
    <>
      {' '}
      <Notice tone="brand" title={t('checklist.lookedUpTitle')} message={t('checklist.lookedUpMessage')} />
      <Button label={t('checklist.prepareVisit')} onPress={() => router.navigate('/visit')} />
      <ConfirmButton
        icon="refresh"
        label={t('checklist.reset')}
        message={t('checklist.resetMessage')}
        confirmLabel={t('action.reset')}
        onConfirm={() => resetChecklist(profileId, { onSuccess: () => showToast(t('checklist.resetDone')) })}
      />
    </>
  );
});
