import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { GlossaryLinks, type GlossaryTerm } from '@/components/common/GlossaryLinks';
import { StepFlow } from '@/components/common/StepFlow';
import { YesNoField } from '@/components/common/YesNoField';
import { HouseholdPill } from '@/components/households/HouseholdPill';
import { BandQuestion } from '@/components/obligation/BandQuestion';
import { OBLIGATION_STEPS, type ObligationFormState } from '@/components/obligation/form-state';
import { useTranslate } from '@/hooks/use-translate';
import { useValidationFailure } from '@/hooks/use-validation-failure';

interface Props {
  state: ObligationFormState;
  hasProfile: boolean;
  isSubmitting: boolean;
  onChange: (changes: Partial<ObligationFormState>) => void;
  onSubmit: () => void;
}

const GLOSSARY_TERM_BY_STEP: GlossaryTerm[] = ['obligor', 'severeDisability', 'obligor', 'statement'];

export function ObligationQuestions({
  state,
  hasProfile,
  isSubmitting,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const t = useTranslate();
  const [stepIndex, setStepIndex] = useState(0);
  const { hasFailed, invalidFieldRef, reportFailure, clearFailure } = useValidationFailure();
  const step = OBLIGATION_STEPS[stepIndex];
  const error = hasFailed && state[step] === null ? t('inputError.choiceRequired') : undefined;

  function goToStep(index: number): void {
    clearFailure();
    setStepIndex(index);
  }

  function handleNext(): void {
    if (state[step] === null) reportFailure();
    else if (stepIndex === OBLIGATION_STEPS.length - 1 || !state.hasObligor) onSubmit();
    else goToStep(stepIndex + 1);
  }

  return (
    <StepFlow
      title={t(`obligation.step.${step}.title`)}
      stepIndex={stepIndex}
      stepCount={OBLIGATION_STEPS.length}
      submitLabel={t('action.seeResult')}
      isSubmitting={isSubmitting}
      onPrevious={() => goToStep(stepIndex - 1)}
      onNext={handleNext}
    >
      <HouseholdPill />
      {step === 'obligorBand' ? (
        <BandQuestion
          ref={invalidFieldRef}
          state={state}
          asksApplicantSize={!hasProfile}
          error={error}
          onChange={onChange}
        />
      ) : (
        <Card>
          <YesNoField
            ref={invalidFieldRef}
            layout="row"
            label={t(`obligation.step.${step}.question`)}
            hint={t(`obligation.step.${step}.hint`)}
            error={error}
            value={state[step]}
            onSelect={(answer) => onChange({ [step]: answer })}
          />
        </Card>
      )}
      <GlossaryLinks terms={[GLOSSARY_TERM_BY_STEP[stepIndex]]} />
    </StepFlow>
  );
}
