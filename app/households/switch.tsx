import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdDirectory } from '@/components/households/HouseholdDirectory';
import { useThrottledPress } from '@/hooks/use-throttled-press';
import { navigateBack } from '@/lib/navigation';

export default function SwitchHouseholdScreen(): ReactNode {
  const { t } = useTranslation();
  const { handlePress: handleActivate } = useThrottledPress(navigateBack);
  return <HouseholdDirectory title={t('households.switch')} onActivate={handleActivate} />;
}
