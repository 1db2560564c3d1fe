import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Disclaimer } from '@/components/common/Disclaimer';
import { ScreenBody } from '@/components/common/ScreenBody';
import { Typography } from '@/components/common/Typography';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import {
  createObligationFormState,
  toObligationAnswers,
  type ObligationFormState,
} from '@/components/obligation/form-state';
import { ObligationOutcome } from '@/components/obligation/ObligationOutcome';
import { ObligationQuestions } from '@/components/obligation/ObligationQuestions';
import { useTranslate } from '@/hooks/use-translate';
import type { HouseholdRecord } from '@/services/households/types';
import { useSaveObligationAnswers } from '@/services/obligation/mutations';

/** The questions, then the outcome. Without a household, the answers are not saved. */
export function ObligationCheck({ record }: { record: HouseholdRecord | null }): ReactNode {
  const t = useTranslate();
  const [edits, setEdits] = useState<Partial<ObligationFormState>>({});
  const [isComplete, setIsComplete] = useState(Boolean(record?.obligation));
  const { mutate: saveAnswers, isPending } = useSaveObligationAnswers();
  const state = { ...createObligationFormState(record), ...edits };

  function handleSaved(): void {
    setEdits({});
    setIsComplete(true);
  }

  function handleSubmit(): void {
    if (!record) setIsComplete(true);
    else
      saveAnswers({ profileId: record.id, answers: toObligationAnswers(state) }, { onSuccess: handleSaved });
  }

  if (!isComplete) {
    return (
      <ObligationQuestions
        state={state}
        hasProfile={record !== null}
        isSubmitting={isPending}
        onChange={(changes) => setEdits({ ...edits, ...changes })}
        onSubmit={handleSubmit}
      />
    );
  }
  return (
    <ScreenBody>
      <HouseholdPill />
      <ObligationOutcome state={state} />
      <Typography variant="caption" isCentered>
        {t(record ? 'obligation.saved' : 'obligation.notSaved')}
      </Typography>
      {record && <Button label={t('result.checkDocuments')} onPress={() => router.navigate('/checklist')} />}
      <Button
        variant="secondary"
        label={t('obligation.changeAnswers')}
        onPress={() => setIsComplete(false)}
      />
      <Disclaimer />
    </ScreenBody>
  );
}
