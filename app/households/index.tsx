import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdDirectory } from '@/components/households/HouseholdDirectory';

export default function HouseholdsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <HouseholdDirectory
      title={t('households.title')}
      onActivate={() => router.navigate('/households/overview')}
    />
  );
}
