import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createContext, use } from 'react';

import type { Database } from '@/api/database/database';
import type { RulesPack } from '@/engine/rules/schema';

export type KeyValueStore = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'multiRemove'>;
export type FetchRulesPack = () => Promise<RulesPack>;

/** Everything outside the app. Each entry point supplies its own. */
export interface Dependencies {
  database: Database;
  keyValueStore: KeyValueStore;
  getCurrentTime: () => Date;
  /** Null while no update address is configured. */
  fetchRulesPack: FetchRulesPack | null;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies was called outside DependenciesContext');
  return dependencies;
}
