import { useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';
import {
  deleteRejectionCase,
  saveAppealText,
  saveCaseClosed,
  saveRejectionCase,
  type AppealTextInput,
  type CaseClosedInput,
  type RejectionCaseInput,
} from '@/services/rejections/api';
import { REJECTION_CASE_KEY } from '@/services/rejections/queries';

export function useSaveRejectionCase(): Mutation<RejectionCaseInput, string> {
  return useRecordMutation(saveRejectionCase);
}

export function useSaveCaseClosed(): Mutation<CaseClosedInput> {
  return useRecordMutation(saveCaseClosed);
}

export function useDeleteRejectionCase(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteRejectionCase, { onSuccess });
}

/** Runs on every keystroke, so it keeps no mutation state and invalidates the case only. */
export function useSaveAppealText(): (input: AppealTextInput) => Promise<void> {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  return async (input) => {
    await saveAppealText(database, input);
    await queryClient.invalidateQueries({ queryKey: REJECTION_CASE_KEY });
  };
}
