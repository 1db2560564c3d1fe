import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '@/api/dependencies';
import { deleteDraft, saveDraft } from '@/services/drafts/api';
import { DRAFTS_KEY } from '@/services/drafts/queries';
import type { ProfileDraft } from '@/services/drafts/types';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';

/** Runs on every keystroke, so it keeps no mutation state and invalidates the drafts only. */
export function useSaveDraft(): (draft: ProfileDraft) => Promise<void> {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  return useCallback(
    async (draft) => {
      await saveDraft(database, draft);
      await queryClient.invalidateQueries({ queryKey: DRAFTS_KEY });
    },
    [database, queryClient],
  );
}

export function useDeleteDraft(onSuccess: () => void): Mutation<string | null> {
  return useRecordMutation(deleteDraft, { onSuccess });
}
