import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ToolMenu } from '@/components/common/ToolMenu';
import { ResultDetails } from '@/components/result/ResultDetails';
import type { ToolName } from '@/constants/tools';
import { listRelevantQuestions } from '@/engine/household/questions';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { openProfileEditor } from '@/lib/navigation';
import { useEvaluation } from '@/services/households/evaluation';
import { hasCurrentResult } from '@/services/households/progress';
import type { HouseholdRecord } from '@/services/households/types';
import { useSaveResult } from '@/services/results/mutations';
import { useRules } from '@/services/rules/queries';

const TOOL_NAMES: ToolName[] = ['overview', 'counterSheet', 'whatIf'];

function SaveResultButton({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const showToast = useShowToast();
  const { mutate: saveResult, isPending } = useSaveResult();
  if (hasCurrentResult(record, pack)) return <Notice tone="success" title={t('result.alreadySaved')} />;

  const handlePress = (): void =>
    saveResult({ record, pack }, { onSuccess: () => showToast(t('result.saved')) });
  return <Button icon="bookmark-outline" label={t('result.save')} isBusy={isPending} onPress={handlePress} />;
}

export function CurrentResult({ record }: { record: HouseholdRecord }): ReactNode {
  const t = useTranslate();
  const { pack, today } = useRules();
  const { assessment } = useEvaluation(record);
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
        assessment={assessment}
        citations={pack.rules}
        mainAction={<SaveResultButton record={record} />}
      >
        <ToolMenu names={TOOL_NAMES} />
      </ResultDetails>
    </>
  );
}
