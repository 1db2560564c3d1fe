import type { ReactNode } from 'react';

import { DocumentChecklist } from '@/components/checklist/DocumentChecklist';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';
import { useTranslate } from '@/hooks/use-translate';

export default function ChecklistScreen(): ReactNode {
  const t = useTranslate();
  return (
    <HouseholdScreen title={t('tool.checklist.title')}>
      {(record) => <DocumentChecklist record={record} />}
    </HouseholdScreen>
  );
}
