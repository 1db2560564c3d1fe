import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingContent } from '@/components/common/MissingContent';
import { StackScreen } from '@/components/common/StackScreen';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('appName')}>
      <MissingContent />
    </StackScreen>
  );
}
