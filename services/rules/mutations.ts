import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/api/dependencies';
import { useWriteErrorHandler, type Mutation } from '@/services/records/mutations';
import { checkForRulesUpdate, DOWNLOADED_PACKS_KEY } from '@/services/rules/api';
import type { UpdateOutcome } from '@/services/rules/types';
import { useUpdateSettings } from '@/services/settings/mutations';

export function useCheckForRulesUpdate(): Mutation<void, UpdateOutcome> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  return useMutation({
    mutationFn: () => checkForRulesUpdate(dependencies),
    onError: useWriteErrorHandler(),
    onSuccess: async ({ status }) => {
      if (status === 'notConfigured') return;
      updateSettings({ lastUpdateCheckAt: dependencies.getCurrentTime().toISOString() });
      await queryClient.invalidateQueries({ queryKey: [DOWNLOADED_PACKS_KEY] });
    },
  });
}
