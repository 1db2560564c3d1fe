import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { IconText } from '@/components/common/IconText';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { useDeleteAllData } from '@/services/settings/mutations';

export function PrivacyCard(): ReactNode {
  const t = useTranslate();
  const showToast = useShowToast();
  const { mutate: deleteAllData } = useDeleteAllData();

  function handleDeleted(): void {
    showToast(t('settings.deleted'));
    router.navigate('/');
  }

  return (
    <Card title={t('settings.privacy')}>
      <IconText icon="lock-closed" tone="success" text={t('settings.privacyMessage')} />
      <ConfirmButton
        label={t('settings.deleteAll')}
        message={t('settings.deleteAllMessage')}
        onConfirm={() => deleteAllData(undefined, { onSuccess: handleDeleted })}
      />
    </Card>
  );
}
