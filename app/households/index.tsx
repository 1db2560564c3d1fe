import type { ReactNode } from 'react';

import { HouseholdDirectory } from '@/components/households/HouseholdDirectory';
import { useTranslate } from '@/hooks/use-translate';
import { openOverview } from '@/lib/navigation';

export default function HouseholdsScreen(): ReactNode {
  const t = useTranslate();
  return <HouseholdDirectory title={t('households.title')} onActivate={openOverview} />;
}
