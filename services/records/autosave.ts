import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import type { SqlConnection } from '@/api/database/connection';
import { useDependencies } from '@/api/dependencies';

export interface Autosave<Input> {
  save: (input: Input) => void;
  /** True while the latest write has failed. */
  hasFailed: boolean;
}

/**
 * A one-statement write that runs on every keystroke. A write that is still queued when a newer one
 * arrives is skipped, so the stored text does not fall behind fast typing.
 */
export function useAutosave<Input extends object>(
  writeRow: (connection: SqlConnection, input: Input) => Promise<unknown>,
  queryKey: QueryKey,
): Autosave<Input> {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  const [hasFailed, setHasFailed] = useState(false);
  const latestInput = useRef<Input>(null);

  const save = useCallback(
    async (input: Input) => {
      latestInput.current = input;
      const isLatest = (): boolean => latestInput.current === input;
      try {
        await database.runStatement(async (connection) => {
          if (isLatest()) await writeRow(connection, input);
        });
        if (!isLatest()) return;
        setHasFailed(false);
        void queryClient.invalidateQueries({ queryKey });
      } catch {
        setHasFailed(true);
      }
    },
    [database, queryClient, queryKey, writeRow],
  );
  return { save, hasFailed };
}
