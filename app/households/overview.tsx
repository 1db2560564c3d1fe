import type { ReactNode } from 'react';

import { HouseholdOverview } from '@/components/households/HouseholdOverview';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { useTranslate } from '@/hooks/use-translate';

export default function OverviewScreen(): ReactNode {
  const t = useTranslate();
  return (
    <HouseholdScreen title={t('tool.overview.title')}>
      {(record) => <HouseholdOverview record={record} />}
    </HouseholdScreen>
  );
}
