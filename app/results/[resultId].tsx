import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/common/ScreenBody';
import { OwnedRecordScreen } from '@/components/households/OwnedRecordScreen';
import { SavedResultDetails } from '@/components/result/SavedResultDetails';
import { useTranslate } from '@/hooks/use-translate';
import { useSavedResult } from '@/services/results/queries';

export default function SavedResultScreen(): ReactNode {
  const t = useTranslate();
  const query = useSavedResult(useLocalSearchParams<{ resultId: string }>().resultId);
  return (
    <OwnedRecordScreen title={t('saved.detailTitle')} query={query}>
      {(result, record) => (
        <ScreenBody>
          <SavedResultDetails result={result} record={record} />
        </ScreenBody>
      )}
    </OwnedRecordScreen>
  );
}
