import type { ReactNode } from 'react';

import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { CurrentResult } from '@/components/result/CurrentResult';
import { useTranslate } from '@/hooks/use-translate';

export default function CurrentResultScreen(): ReactNode {
  const t = useTranslate();
  return (
    <HouseholdScreen title={t('tool.calculator.title')}>
      {(record) => <CurrentResult record={record} />}
    </HouseholdScreen>
  );
}
