import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StackScreen } from '@/components/common/StackScreen';
import { OwnedRecordContent } from '@/components/households/OwnedRecordContent';
import { SavedResultDetails } from '@/components/result/SavedResultDetails';
import { useTranslate } from '@/hooks/use-translate';
import { useSavedResult } from '@/services/results/queries';

export default function SavedResultScreen(): ReactNode {
  const t = useTranslate();
  const query = useSavedResult(useLocalSearchParams<{ resultId: string }>().resultId);
  return (
    <StackScreen title={t('saved.detailTitle')}>
      <OwnedRecordContent query={query}>
        {(result, record) => <SavedResultDetails result={result} record={record} />}
      </OwnedRecordContent>
    </StackScreen>
  );
}
