import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '@/api/database/database';
import { useDependencies } from '@/api/dependencies';
import { useShowToast } from '@/hooks/use-show-toast';
import { useTranslate } from '@/hooks/use-translate';
import { waitForPaint } from '@/lib/scheduling';
import { RECORDS_KEY } from '@/services/records/queries';

export type Mutation<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

/** Returns the handler that tells the user that a write failed. */
export function useWriteErrorHandler(): () => void {
  const t = useTranslate();
  const showToast = useShowToast();
  return useCallback(() => showToast(t('storage.writeFailed'), 'danger'), [showToast, t]);
}

/**
 * A write to SQLite. It reports a failure, and settles once the visible records are read again.
 * What `onCommit` shows, such as the next screen, is painted before those reads start.
 */
export function useRecordMutation<Input, Output>(
  write: (database: Database, input: Input, now: Date) => Promise<Output>,
  onCommit?: (output: Output, input: Input) => void,
): Mutation<Input, Output> {
  const { database, getCurrentTime } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(database, input, getCurrentTime()),
    onError: useWriteErrorHandler(),
    onSuccess: (output, input) => {
      // Unobserved records are dropped, so that a screen opened later never starts from old data.
      queryClient.removeQueries({ queryKey: [RECORDS_KEY], type: 'inactive' });
      onCommit?.(output, input);
    },
    onSettled: async () => {
      await waitForPaint();
      await queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    },
  });
}
