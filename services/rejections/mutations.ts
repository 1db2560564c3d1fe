import { useAutosave, useRecordMutation, type Autosave, type Mutation } from '@/services/records/mutations';
import {
  deleteRejectionCase,
  saveAppealText,
  saveCaseClosed,
  saveRejectionCase,
  type AppealTextInput,
  type CaseClosedInput,
  type RejectionCaseInput,
} from '@/services/rejections/api';
import { APPEAL_TEXT_KEY } from '@/services/rejections/queries';

export function useSaveRejectionCase(): Mutation<RejectionCaseInput, string> {
  return useRecordMutation(saveRejectionCase);
}

export function useSaveCaseClosed(): Mutation<CaseClosedInput> {
  return useRecordMutation(saveCaseClosed);
}

export function useDeleteRejectionCase(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteRejectionCase, { onSuccess });
}

export function useSaveAppealText(): Autosave<AppealTextInput> {
  return useAutosave(saveAppealText, APPEAL_TEXT_KEY);
}
