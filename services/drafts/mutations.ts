import { deleteDraft, saveDraft } from '@/services/drafts/api';
import { DRAFTS_KEY } from '@/services/drafts/queries';
import type { ProfileDraft } from '@/services/drafts/types';
import { useAutosave, useRecordMutation, type Autosave, type Mutation } from '@/services/records/mutations';

export function useSaveDraft(): Autosave<ProfileDraft> {
  return useAutosave(saveDraft, DRAFTS_KEY);
}

export function useDeleteDraft(onSuccess: () => void): Mutation<string | null> {
  return useRecordMutation(deleteDraft, { onSuccess });
}
