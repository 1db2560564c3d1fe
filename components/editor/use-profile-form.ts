import { useEffect, useState } from 'react';
import { set, useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import type { ProfileFieldName } from '@/components/editor/use-profile-field';
import type { ProfileContent } from '@/engine/household/profile';
import { parseProfileForm, type FieldIssue } from '@/engine/profile-form/parse';
import { findFirstIssue, getStepIndex } from '@/engine/profile-form/steps';
import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useRules } from '@/services/rules/queries';
import type { Rules } from '@/services/rules/types';

interface ProfileFormState {
  form: UseFormReturn<ProfileFormValues>;
  stepIndex: number;
  goToPreviousStep: () => void;
  /** Stays on the step, and shows its errors, if it is invalid. */
  goToNextStep: () => void;
  /** Returns null, and goes to the first invalid field, if any step is invalid. */
  validateAllSteps: () => ProfileContent | null;
}

function createResolver({ pack, today }: Rules): Resolver<ProfileFormValues> {
  return (values) => {
    const errors = {};
    for (const { path, error } of parseProfileForm(values, pack, today).issues) {
      set(errors, path, { type: 'validate', message: error });
    }
    return { values, errors };
  };
}

export function useProfileForm(defaultValues: ProfileFormValues, initialStepIndex: number): ProfileFormState {
  const rules = useRules();
  const form = useForm({ defaultValues, mode: 'onBlur', resolver: createResolver(rules) });
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [focusedIssue, setFocusedIssue] = useState<FieldIssue | null>(null);

  // Runs after the step that holds the field has rendered.
  useEffect(() => {
    if (focusedIssue) form.setFocus(focusedIssue.path as ProfileFieldName);
  }, [focusedIssue, form]);

  /** Shows the errors of the first invalid step. Returns false when `issues` is empty. */
  function showIssues(issues: FieldIssue[]): boolean {
    const firstIssue = findFirstIssue(issues);
    form.clearErrors();
    if (!firstIssue) return false;

    const invalidStepIndex = getStepIndex(firstIssue.path);
    for (const { path, error } of issues.filter((issue) => getStepIndex(issue.path) === invalidStepIndex)) {
      form.setError(path as ProfileFieldName, { type: 'validate', message: error });
    }
    setStepIndex(invalidStepIndex);
    setFocusedIssue(firstIssue);
    return true;
  }

  return {
    form,
    stepIndex,
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
    goToNextStep() {
      const { issues } = parseProfileForm(form.getValues(), rules.pack, rules.today);
      const hasIssues = showIssues(issues.filter(({ path }) => getStepIndex(path) <= stepIndex));
      if (!hasIssues) setStepIndex(stepIndex + 1);
    },
    validateAllSteps() {
      const { content, issues } = parseProfileForm(form.getValues(), rules.pack, rules.today);
      if (!content) showIssues(issues);
      return content;
    },
  };
}
