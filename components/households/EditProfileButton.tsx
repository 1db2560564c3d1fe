import { memo, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { useTranslate } from '@/hooks/use-translate';
import { openProfileEditor } from '@/lib/navigation';

export const EditProfileButton = memo(function EditProfileButton({
  profileId,
}: {
  profileId: string;
}): ReactNode {
  const t = useTranslate();
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('households.edit')}
      onPress={() => openProfileEditor(profileId, 'back')}
    />
  );
});
