import { memo, type ReactNode } from 'react';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { navigateHome } from '@/lib/navigation';
import { useDeleteProfile } from '@/services/households/mutations';

export const DeleteProfileButton = memo(function DeleteProfileButton({
  profileId,
}: {
  profileId: string;
}): ReactNode {
  const t = useTranslate();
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
});
