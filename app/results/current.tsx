import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { CurrentResult } from '@/components/result/CurrentResult';

export default function CurrentResultScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <HouseholdScreen title={t('tool.calculator.title')}>
      {(record) => <CurrentResult record={record} />}
    </HouseholdScreen>
  );
}
