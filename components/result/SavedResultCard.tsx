import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { RecordCard } from '@/components/common/RecordCard';
import { listFreshnessBadges } from '@/components/result/freshness-badges';
import { useTranslate } from '@/hooks/use-translate';
import { describeTimestamp } from '@/lib/text/common';
import { describeResultAmount } from '@/lib/text/result-rows';
import type { SavedResult } from '@/services/results/types';
import { useRules } from '@/services/rules/queries';

interface Props {
  result: SavedResult;
  showsAmounts: boolean;
}

export const SavedResultCard = memo(function SavedResultCard({ result, showsAmounts }: Props): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const { readings, unknowns } = result.assessment;
  const incomes = readings.map(({ recognizedIncome }) =>
    describeResultAmount(recognizedIncome, unknowns.length > 0, t),
  );
  const income = `${t('result.recognizedIncome')} ${incomes.join(t('format.or'))}`;
  const savedAt = describeTimestamp(result.createdAt, t);
  return (
    <RecordCard
      title={result.label}
      captions={showsAmounts ? [savedAt, income] : [savedAt]}
      badges={listFreshnessBadges(result, pack, t)}
      onPress={() => router.navigate({ pathname: '/results/[resultId]', params: { resultId: result.id } })}
    />
  );
});
