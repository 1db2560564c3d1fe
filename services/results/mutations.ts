import type { RulesPack } from '@/engine/rules/schema';
import { useRecordMutation, type Mutation } from '@/services/records/mutations';
import {
  deleteResult,
  recalculateOutdatedResults,
  saveResults,
  type ResultsInput,
} from '@/services/results/api';

export function useSaveResults(): Mutation<ResultsInput> {
  return useRecordMutation(saveResults);
}

export function useRecalculateOutdatedResults(): Mutation<RulesPack, number> {
  return useRecordMutation(recalculateOutdatedResults);
}

export function useDeleteResult(onSuccess: () => void): Mutation<string> {
  return useRecordMutation(deleteResult, { onSuccess });
}
