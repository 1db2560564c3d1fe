import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDependencies } from '@/api/dependencies';
import { useWriteErrorHandler, type Mutation } from '@/services/records/mutations';
import { RECORDS_KEY } from '@/services/records/queries';
import { deleteAllData, SETTINGS_KEY, writeSettings } from '@/services/settings/api';
import { DEFAULT_SETTINGS, type Settings } from '@/services/settings/types';

/** The change is visible at once, so a screen opened by the same tap sees it. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { keyValueStore } = useDependencies();
  const queryClient = useQueryClient();
  const handleWriteError = useWriteErrorHandler();
  return useCallback(
    (changes) => {
      const settings = {
        ...DEFAULT_SETTINGS,
        ...queryClient.getQueryData<Settings>([SETTINGS_KEY]),
        ...changes,
      };
      queryClient.setQueryData([SETTINGS_KEY], settings);
      writeSettings(keyValueStore, settings).catch(handleWriteError);
    },
    [handleWriteError, keyValueStore, queryClient],
  );
}

export function useDeleteAllData(): Mutation {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAllData(dependencies),
    onError: useWriteErrorHandler(),
    onSettled: async () => {
      await queryClient.resetQueries({ queryKey: [RECORDS_KEY] });
      await queryClient.invalidateQueries();
      queryClient.removeQueries({ type: 'inactive' });
    },
  });
}
