import type { ReactNode } from 'react';

import { HouseholdDirectory } from '@/components/households/HouseholdDirectory';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';

export default function SwitchHouseholdScreen(): ReactNode {
  const t = useTranslate();
  return <HouseholdDirectory title={t('households.switch')} onActivate={navigateBack} />;
}
