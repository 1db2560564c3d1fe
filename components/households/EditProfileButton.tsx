import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { openProfileEditor } from '@/lib/navigation';

export function EditProfileButton({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="create-outline"
      label={t('households.edit')}
      onPress={() => openProfileEditor(profileId, 'back')}
    />
  );
}
