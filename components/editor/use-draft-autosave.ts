import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ProfileFormValues } from '@/engine/profile-form/values';
import { useSaveDraft } from '@/services/drafts/mutations';

/**
 * Writes a draft after every edit, and after every change of step that follows an edit.
 * Returns true while the latest write has failed.
 */
export function useDraftAutosave(
  form: UseFormReturn<ProfileFormValues>,
  profileId: string | null,
  stepIndex: number,
): boolean {
  const { save: saveDraft, hasFailed } = useSaveDraft();
  const isEdited = useRef(false);

  useEffect(() => {
    function writeDraft(): void {
      isEdited.current = true;
      saveDraft({ profileId, stepIndex, formValues: form.getValues() });
    }
    if (isEdited.current) writeDraft();

    let previousJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // A field array also notifies when it mounts, with unchanged values.
        const json = JSON.stringify(values);
        if (json !== previousJson) writeDraft();
        previousJson = json;
      },
    });
  }, [form, profileId, saveDraft, stepIndex]);

  return hasFailed;
}
