import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/common/StackScreen';
import { OwnedRecordContent } from '@/components/households/OwnedRecordContent';
import { AppealEditor } from '@/components/rejection/AppealEditor';
import { useTranslate } from '@/hooks/use-translate';
import { useRejectionCase } from '@/services/rejections/queries';

export default function AppealDraftScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <StackScreen title={t('appeal.draftTitle')}>
      <OwnedRecordContent query={query}>
        {(rejectionCase, { label }) => <AppealEditor rejectionCase={rejectionCase} label={label} />}
      </OwnedRecordContent>
    </StackScreen>
  );
}
