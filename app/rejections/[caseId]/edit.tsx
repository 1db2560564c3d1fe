import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OwnedRecordScreen } from '@/components/households/OwnedRecordScreen';
import { RejectionForm } from '@/components/rejection/RejectionForm';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';
import { useRejectionCase } from '@/services/rejections/queries';

export default function EditRejectionCaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <OwnedRecordScreen title={t('rejection.analyseAgain')} query={query}>
      {(rejectionCase, record) => (
        <RejectionForm
          householdQuery={{ data: record, error: null }}
          existingCase={rejectionCase}
          onSaved={navigateBack}
        />
      )}
    </OwnedRecordScreen>
  );
}
