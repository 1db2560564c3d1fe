import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { OwnedRecordContent } from '@/components/households/OwnedRecordContent';
import { RejectionForm } from '@/components/rejection/RejectionForm';
import { useTranslate } from '@/hooks/use-translate';
import { navigateBack } from '@/lib/navigation';
import { useRejectionCase } from '@/services/rejections/queries';

export default function EditRejectionCaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <>
      <StackHeader title={t('rejection.analyseAgain')} />
      <OwnedRecordContent query={query}>
        {(rejectionCase, record) => (
          <RejectionForm
            householdQuery={{ data: record, error: null }}
            existingCase={rejectionCase}
            onSaved={navigateBack}
          />
        )}
      </OwnedRecordContent>
    </>
  );
}
