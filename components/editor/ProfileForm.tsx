import { memo, type ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';

import { DeferredContent } from '@/components/common/DeferredContent';
import { Notice } from '@/components/common/Notice';
import { StackHeader } from '@/components/common/StackHeader';
import { StepFlow } from '@/components/common/StepFlow';
import { TextButton } from '@/components/common/TextButton';
import { AssetsStep } from '@/components/editor/AssetsStep';
import { DeleteProfileButton } from '@/components/editor/DeleteProfileButton';
import { HouseholdStep } from '@/components/editor/HouseholdStep';
import { IncomeStep } from '@/components/editor/IncomeStep';
import { SituationStep } from '@/components/editor/SituationStep';
import { useDraftAutosave } from '@/components/editor/use-draft-autosave';
import { useProfileForm } from '@/components/editor/use-profile-form';
import { VehiclesStep } from '@/components/editor/VehiclesStep';
import { PROFILE_STEPS } from '@/engine/profile-form/steps';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useTranslate } from '@/hooks/use-translate';
import type { ProfileDraft } from '@/services/drafts/types';
import { useSaveProfile } from '@/services/households/mutations';
import { useRules } from '@/services/rules/queries';

interface Props {
  title: string;
  initialState: ProfileDraft;
  onSaved: () => void;
}

const STEP_COMPONENTS = {
  household: HouseholdStep,
  income: IncomeStep,
  assets: AssetsStep,
  vehicles: VehiclesStep,
  situation: SituationStep,
};

interface StepFieldsProps {
  form: UseFormReturn<ProfileFormValues>;
  name: keyof typeof STEP_COMPONENTS;
}

const StepFields = memo(function StepFields({ form, name }: StepFieldsProps): ReactNode {
  const StepContent = STEP_COMPONENTS[name];
  return (
    <FormProvider {...form}>
      <StepContent />
    </FormProvider>
  );
});

/** Memoized, because the screen above renders again each time the draft is stored. */
export const ProfileForm = memo(function ProfileForm({ title, initialState, onSaved }: Props): ReactNode {
  const t = useTranslate();
  const { pack } = useRules();
  const { profileId } = initialState;
  const { form, stepIndex, goToPreviousStep, goToNextStep, validateAllSteps } = useProfileForm(
    initialState.formValues,
    initialState.stepIndex,
  );
  const hasDraftFailed = useDraftAutosave(form, profileId, stepIndex);
  const { mutate: saveProfile, isPending, isSuccess, isError } = useSaveProfile(onSaved);

  const { name } = PROFILE_STEPS[stepIndex];
  const isLastStep = stepIndex === PROFILE_STEPS.length - 1;
  const isSaving = isPending || isSuccess;

  function handleSave(): void {
    const content = validateAllSteps();
    if (content && !isSaving) saveProfile({ profileId, content, pack });
  }

  return (
    <>
      <StackHeader
        title={title}
        accessory={
          profileId !== null && !isLastStep && <TextButton label={t('action.save')} onPress={handleSave} />
        }
      />
      <StepFlow
        title={t(`editor.step.${name}`)}
        stepIndex={stepIndex}
        stepCount={PROFILE_STEPS.length}
        submitLabel={t('action.save')}
        isSubmitting={isSaving}
        onPrevious={goToPreviousStep}
        onNext={isLastStep ? handleSave : goToNextStep}
      >
        {isError && <Notice tone="danger" title={t('editor.saveFailed')} />}
        {hasDraftFailed && !isError && <Notice isAlert tone="warning" title={t('draft.writeFailed')} />}
        <StepFields form={form} name={name} />
        {profileId !== null && (stepIndex === 0 || isLastStep) && (
          <DeferredContent>
            <DeleteProfileButton profileId={profileId} />
          </DeferredContent>
        )}
      </StepFlow>
    </>
  );
});
