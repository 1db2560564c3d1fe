import { useCallback, useState, type ReactNode } from 'react';

import { DeferredContent } from '@/components/common/DeferredContent';
import { QueryContent, type QueryState } from '@/components/common/QueryContent';
import { StepFlow } from '@/components/common/StepFlow';
import { CreateHouseholdPrompt } from '@/components/households/CreateHouseholdPrompt';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { AppealStepsCard } from '@/components/rejection/AppealStepsCard';
import { ConfirmProfileStep } from '@/components/rejection/ConfirmProfileStep';
import { NoticeDateStep } from '@/components/rejection/NoticeDateStep';
import { NoticeDetailsStep } from '@/components/rejection/NoticeDetailsStep';
import { RejectionCaseList } from '@/components/rejection/RejectionCaseList';
import { parseNoticeForm, toNoticeFormValues, type NoticeFormValues } from '@/engine/rejection/notice-form';
import { reviewDecision } from '@/engine/rejection/review';
import { useTranslate } from '@/hooks/use-translate';
import { useValidationFailure } from '@/hooks/use-validation-failure';
import { openProfileEditor } from '@/lib/navigation';
import type { HouseholdRecord } from '@/services/households/types';
import { useSaveRejectionCase } from '@/services/rejections/mutations';
import type { RejectionCase } from '@/services/rejections/types';
import { useRules } from '@/services/rules/queries';

interface Props {
  /** A query, so that typed dates survive while the household is created, edited or switched. */
  householdQuery: QueryState<HouseholdRecord | null>;
  /** The case to analyse again, or null for a new one. */
  existingCase: RejectionCase | null;
  onSaved: (caseId: string) => void;
}

const STEPS = ['date', 'profile', 'notice'] as const;

export function RejectionForm({ householdQuery, existingCase, onSaved }: Props): ReactNode {
  const t = useTranslate();
  const { packs, today } = useRules();
  const [stepIndex, setStepIndex] = useState(0);
  const [values, setValues] = useState(toNoticeFormValues(existingCase));
  const { hasFailed, invalidFieldRef, reportFailure } = useValidationFailure();
  const { mutate: saveCase, isPending, isSuccess } = useSaveRejectionCase(onSaved);
  const step = STEPS[stepIndex];
  const record = householdQuery.data;
  const parsed = parseNoticeForm(values, packs, today);
  const handleChange = useCallback(
    (changes: Partial<NoticeFormValues>) => setValues((current) => ({ ...current, ...changes })),
    [],
  );

  function handleNext(): void {
    const { notice } = parsed;
    if (!notice) return reportFailure();
    if (step === 'date') return setStepIndex(stepIndex + 1);
    if (!record) return openProfileEditor(null, 'back');
    if (step === 'profile') return setStepIndex(stepIndex + 1);

    const review = reviewDecision(record, notice, packs);
    saveCase({ caseId: existingCase?.id ?? null, profileId: record.id, notice, review });
  }

  return (
    <StepFlow
      title={t(`rejection.step.${step}`)}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      submitLabel={t('rejection.analyse')}
      isSubmitting={isPending || isSuccess}
      onPrevious={() => setStepIndex(stepIndex - 1)}
      onNext={handleNext}
    >
      {!existingCase && <HouseholdPill />}
      {step === 'date' && (
        <NoticeDateStep
          values={values}
          parsed={parsed}
          isRequired={hasFailed}
          invalidFieldRef={invalidFieldRef}
          onChange={handleChange}
        />
      )}
      {step === 'date' && record && !existingCase && (
        <DeferredContent>
          <RejectionCaseList profileId={record.id} />
        </DeferredContent>
      )}
      {step === 'profile' && (
        <QueryContent query={householdQuery}>
          {(household) =>
            household ? <ConfirmProfileStep record={household} /> : <CreateHouseholdPrompt returnsHere />
          }
        </QueryContent>
      )}
      {step === 'profile' && !record && <AppealStepsCard benefit="livelihood" />}
      {step === 'notice' && <NoticeDetailsStep values={values} onChange={handleChange} />}
    </StepFlow>
  );
}
