import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { fetch } from 'expo/fetch';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabase } from '@/api/database/database';
import type { Dependencies } from '@/api/dependencies';
import { createRulesPackFetcher } from '@/api/fetch-rules-pack';
import { MirisemApp } from '@/components/root/MirisemApp';
import { DATABASE_NAME, RULES_URL } from '@/constants/config';

const getCurrentTime = (): Date => new Date();

const dependencies: Dependencies = {
  database: createDatabase(() => openDatabaseAsync(DATABASE_NAME)),
  keyValueStore: AsyncStorage,
  getCurrentTime,
  fetchRulesPack: RULES_URL ? createRulesPackFetcher({ url: RULES_URL, fetch, getCurrentTime }) : null,
};

registerRootComponent(() => <MirisemApp dependencies={dependencies} />);
