import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/common/StackScreen';
import { OwnedRecordContent } from '@/components/households/OwnedRecordContent';
import { RejectionAnalysis } from '@/components/rejection/RejectionAnalysis';
import { useTranslate } from '@/hooks/use-translate';
import { useRejectionCase } from '@/services/rejections/queries';

export default function RejectionCaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <StackScreen title={t('tool.rejection.title')}>
      <OwnedRecordContent query={query}>
        {(rejectionCase, record) => <RejectionAnalysis rejectionCase={rejectionCase} record={record} />}
      </OwnedRecordContent>
    </StackScreen>
  );
}
