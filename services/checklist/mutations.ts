import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { ChecklistState } from '@/engine/checklist';
import { setMembership } from '@/lib/arrays';
import {
  resetChecklist,
  saveChecklistFlag,
  saveChecklistItem,
  type ChecklistFlagInput,
  type ChecklistItemInput,
} from '@/services/checklist/api';
import { HOUSEHOLD_KEY } from '@/services/households/queries';
import type { HouseholdRecord } from '@/services/households/types';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';

/** An optimistic update. If the write fails, the refetch that follows it restores the stored state. */
function updateCachedChecklist(
  queryClient: QueryClient,
  profileId: string,
  getChanges: (checklist: ChecklistState) => Partial<ChecklistState>,
): void {
  void queryClient.cancelQueries({ queryKey: HOUSEHOLD_KEY });
  queryClient.setQueriesData<HouseholdRecord | null>({ queryKey: HOUSEHOLD_KEY }, (record) =>
    record?.id === profileId
      ? { ...record, checklist: { ...record.checklist, ...getChanges(record.checklist) } }
      : record,
  );
}

export function useSaveChecklistItem(): Mutation<ChecklistItemInput> {
  const queryClient = useQueryClient();
  return useRecordMutation(saveChecklistItem, {
    onMutate: ({ profileId, docKey, checked }) =>
      updateCachedChecklist(queryClient, profileId, ({ checkedKeys }) => ({
        checkedKeys: setMembership(checkedKeys, docKey, checked),
      })),
  });
}

export function useSaveChecklistFlag(): Mutation<ChecklistFlagInput> {
  const queryClient = useQueryClient();
  return useRecordMutation(saveChecklistFlag, {
    onMutate: ({ profileId, flag, enabled }) =>
      updateCachedChecklist(queryClient, profileId, ({ flagOverrides }) => ({
        flagOverrides: { ...flagOverrides, [flag]: enabled },
      })),
  });
}

export function useResetChecklist(): Mutation<string> {
  return useRecordMutation(resetChecklist);
}
