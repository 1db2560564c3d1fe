import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/common/ScreenBody';
import { OwnedRecordScreen } from '@/components/households/OwnedRecordScreen';
import { RejectionAnalysis } from '@/components/rejection/RejectionAnalysis';
import { useTranslate } from '@/hooks/use-translate';
import { useRejectionCase } from '@/services/rejections/queries';

export default function RejectionCaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <OwnedRecordScreen title={t('tool.rejection.title')} query={query}>
      {(rejectionCase, record) => (
        <ScreenBody>
          <RejectionAnalysis rejectionCase={rejectionCase} record={record} />
        </ScreenBody>
      )}
    </OwnedRecordScreen>
  );
}
