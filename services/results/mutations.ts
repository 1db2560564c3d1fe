import { useQueryClient } from '@tanstack/react-query';

import type { RulesPack } from '@/engine/rules/schema';
import { updateCachedHousehold } from '@/services/households/cache';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';
import {
  deleteResult,
  recalculateOutdatedResults,
  saveResult,
  type ResultInput,
} from '@/services/results/api';

export function useSaveResult(): Mutation<ResultInput> {
  const queryClient = useQueryClient();
  return useRecordMutation(saveResult, (_output, { record, pack }) =>
    updateCachedHousehold(queryClient, record.id, () => ({
      latestResult: { stale: false, rulesVersion: pack.version },
    })),
  );
}

export function useRecalculateOutdatedResults(): Mutation<RulesPack, number> {
  return useRecordMutation(recalculateOutdatedResults);
}

export function useDeleteResult(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteResult, onSuccess);
}
