import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useShowToast } from '@/hooks/use-show-toast';
import { navigateHome } from '@/lib/navigation';
import { useDeleteProfile } from '@/services/households/mutations';

export function DeleteProfileButton({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutate: deleteProfile } = useDeleteProfile(() => {
    showToast(t('editor.delete.done'));
    navigateHome();
  });
  return (
    <ConfirmButton
      label={t('editor.delete.label')}
      message={t('editor.delete.message')}
      onConfirm={() => deleteProfile(profileId)}
    />
  );
}
