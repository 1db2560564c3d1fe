import { deleteDraft, writeDraftRow } from '@/services/drafts/api';
import { DRAFTS_KEY } from '@/services/drafts/queries';
import type { ProfileDraft } from '@/services/drafts/types';
import { useAutosave, type Autosave } from '@/services/records/autosave';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';

export function useSaveDraft(): Autosave<ProfileDraft> {
  return useAutosave(writeDraftRow, DRAFTS_KEY);
}

export function useDeleteDraft(onSuccess: () => void): Mutation<string | null> {
  return useRecordMutation(deleteDraft, onSuccess);
}
