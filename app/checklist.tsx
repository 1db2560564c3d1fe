import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentChecklist } from '@/components/checklist/DocumentChecklist';
import { HouseholdScreen } from '@/components/households/HouseholdScreen';

export default function ChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <HouseholdScreen title={t('tool.checklist.title')}>
      {(record) => <DocumentChecklist record={record} />}
    </HouseholdScreen>
  );
}
