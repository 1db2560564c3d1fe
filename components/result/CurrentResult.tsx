import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ToolMenu } from '@/components/common/ToolMenu';
import { ResultDetails } from '@/components/result/ResultDetails';
import { assessHousehold } from '@/engine/assessment/assess';
import { listRelevantQuestions } from '@/engine/household/questions';
import { useShowToast } from '@/hooks/use-show-toast';
import { openProfileEditor } from '@/lib/navigation';
import { hasCurrentResult } from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useSaveResults } from '@/services/results/mutations';
import { useRules } from '@/services/rules/queries';

function SaveResultButton({ record }: { record: HouseholdRecord }): ReactNode {
  const { t } = useTranslation();
  const { pack } = useRules();
  const showToast = useShowToast();
  const { mutate: saveResults, isPending } = useSaveResults();
  if (hasCurrentResult(record, pack)) return <Notice tone="success" title={t('result.alreadySaved')} />;

  const handlePress = (): void =>
    saveResults({ records: [record], pack }, { onSuccess: () => showToast(t('result.saved')) });
  return <Button icon="bookmark-outline" label={t('result.save')} isBusy={isPending} onPress={handlePress} />;
}

export function CurrentResult({ record }: { record: HouseholdRecord }): ReactNode {
  const { t } = useTranslation();
  const { pack, today } = useRules();
  // A new year or a new pack can make a question relevant after the profile was saved.
  const hasOpenQuestion = listRelevantQuestions(record.household, pack, today).some(
    ({ isAnswered }) => !isAnswered,
  );
  return (
    <>
      {hasOpenQuestion && (
        <Notice tone="warning" title={t('result.openQuestion')}>
          <Button label={t('result.answerQuestion')} onPress={() => openProfileEditor(record.id, 'back')} />
        </Notice>
      )}
      <ResultDetails
        record={record}
        assessment={assessHousehold(record.household, pack, today)}
        citations={pack.rules}
        mainAction={<SaveResultButton record={record} />}
      >
        <ToolMenu names={['overview', 'counterSheet', 'whatIf']} />
      </ResultDetails>
    </>
  );
}
