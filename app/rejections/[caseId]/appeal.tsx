import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/common/ScreenBody';
import { OwnedRecordScreen } from '@/components/households/OwnedRecordScreen';
import { AppealEditor } from '@/components/rejection/AppealEditor';
import { useTranslate } from '@/hooks/use-translate';
import { useRejectionCase } from '@/services/rejections/queries';

export default function AppealDraftScreen(): ReactNode {
  const t = useTranslate();
  const query = useRejectionCase(useLocalSearchParams<{ caseId: string }>().caseId);
  return (
    <OwnedRecordScreen title={t('appeal.draftTitle')} query={query}>
      {(rejectionCase, { label }) => (
        <ScreenBody>
          <AppealEditor rejectionCase={rejectionCase} label={label} />
        </ScreenBody>
      )}
    </OwnedRecordScreen>
  );
}
