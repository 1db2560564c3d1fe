import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { setMembership } from '@/lib/arrays';
import {
  resetChecklist,
  saveChecklistFlag,
  saveChecklistItem,
  type ChecklistFlagInput,
  type ChecklistItemInput,
} from '@/services/checklist/api';
import { updateCachedHousehold } from '@/services/households/cache';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';

/** The tick is shown at once, and taken back if the write fails. */
export function useSaveChecklistItem(): (item: ChecklistItemInput) => void {
  const queryClient = useQueryClient();
  const { mutate } = useRecordMutation(saveChecklistItem);
  return useCallback(
    (item) => {
      updateCachedHousehold(queryClient, item.profileId, ({ checklist }) => ({
        checklist: {
          ...checklist,
          checkedKeys: setMembership(checklist.checkedKeys, item.docKey, item.checked),
        },
      }));
      mutate(item);
    },
    [mutate, queryClient],
  );
}

export function useSaveChecklistFlag(): (input: ChecklistFlagInput) => void {
  const queryClient = useQueryClient();
  const { mutate } = useRecordMutation(saveChecklistFlag);
  return (input) => {
    updateCachedHousehold(queryClient, input.profileId, ({ checklist }) => ({
      checklist: { ...checklist, flagOverrides: { ...checklist.flagOverrides, [input.flag]: input.enabled } },
    }));
    mutate(input);
  };
}

export function useResetChecklist(): Mutation<string> {
  return useRecordMutation(resetChecklist);
}
