import { useQueryClient } from '@tanstack/react-query';

import { useAutosave, type Autosave } from '@/services/records/autosave';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';
import {
  deleteRejectionCase,
  writeAppealText,
  saveCaseClosed,
  saveRejectionCase,
  type AppealTextInput,
  type CaseClosedInput,
  type RejectionCaseInput,
} from '@/services/rejections/api';
import { APPEAL_TEXT_KEY, getRejectionCaseKey } from '@/services/rejections/queries';
import type { RejectionCase } from '@/services/rejections/types';

export function useSaveRejectionCase(
  onSaved: (caseId: string) => void,
): Mutation<RejectionCaseInput, string> {
  const queryClient = useQueryClient();
  return useRecordMutation(saveRejectionCase, (id, { profileId, notice, review }) => {
    queryClient.setQueryData<RejectionCase>(getRejectionCaseKey(id), (previous) => ({
      id,
      profileId,
      ...notice,
      review,
      stale: false,
      closed: previous?.closed ?? false,
    }));
    onSaved(id);
  });
}

export function useSaveCaseClosed(): Mutation<CaseClosedInput> {
  return useRecordMutation(saveCaseClosed);
}

export function useDeleteRejectionCase(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteRejectionCase, onSuccess);
}

export function useSaveAppealText(): Autosave<AppealTextInput> {
  return useAutosave(writeAppealText, APPEAL_TEXT_KEY);
}
