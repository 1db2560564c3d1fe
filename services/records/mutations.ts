import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '@/api/database/database';
import { useDependencies } from '@/api/dependencies';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { RECORDS_KEY } from '@/services/records/queries';

export type Mutation<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

interface MutationCallbacks<Input, Output> {
  /** Applies an optimistic update before the write. */
  onMutate?: (input: Input) => void;
  /** Runs after the commit and before the refetch, so that navigation does not wait for it. */
  onSuccess?: (output: Output) => void;
}

/** Returns the handler that tells the user that a write failed. */
export function useWriteErrorHandler(): () => void {
  const t = useTranslate();
  const showToast = useShowToast();
  return useCallback(() => showToast(t('storage.writeFailed'), 'danger'), [showToast, t]);
}

/** A write to SQLite. It reports a failure, and settles once the visible records are read again. */
export function useRecordMutation<Input, Output>(
  write: (database: Database, input: Input, now: Date) => Promise<Output>,
  { onMutate, onSuccess }: MutationCallbacks<Input, Output> = {},
): Mutation<Input, Output> {
  const { database, getCurrentTime } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input, getCurrentTime()),
    onMutate,
    onError: useWriteErrorHandler(),
    onSuccess: (output) => {
      // Unobserved records are dropped, so that a screen opened later never starts from old data.
      queryClient.removeQueries({ queryKey: [RECORDS_KEY], type: 'inactive' });
      onSuccess?.(output);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] }),
  });
}
