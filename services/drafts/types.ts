import type { ProfileFormValues } from '@/engine/profile-form/values';

/** The unsaved state of the profile editor. */
export interface ProfileDraft {
  /** Null for a profile that has never been saved. */
  profileId: string | null;
  stepIndex: number;
  formValues: ProfileFormValues;
}
