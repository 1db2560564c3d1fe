import type { ReactNode } from 'react';

import { MissingContent } from '@/components/common/MissingContent';
import { StackScreen } from '@/components/common/StackScreen';
import { useTranslate } from '@/hooks/use-translate';

export default function NotFoundScreen(): ReactNode {
  const t = useTranslate();
  return (
    <StackScreen title={t('appName')}>
      <MissingContent />
    </StackScreen>
  );
}
