import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/common/StackHeader';
import { RejectionForm } from '@/components/rejection/RejectionForm';
import { useTranslate } from '@/hooks/use-translate';
import { useActiveHousehold } from '@/services/households/queries';

export default function NewRejectionCaseScreen(): ReactNode {
  const t = useTranslate();
  const query = useActiveHousehold();
  return (
    <>
      <StackHeader title={t('tool.rejection.title')} />
      <RejectionForm
        householdQuery={query}
        existingCase={null}
        onSaved={(caseId) => router.replace({ pathname: '/rejections/[caseId]', params: { caseId } })}
      />
    </>
  );
}
