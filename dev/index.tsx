import '@expo/metro-runtime';

import { createDatabase } from '@/api/database/database';
import { MirisemApp } from '@/components/root/MirisemApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DevToolbar } from '@/dev/DevToolbar';
import { createFakeClock, createFakeFetcher, type FakeOptions } from '@/dev/fakes';
import { loadSampleHouseholds } from '@/dev/sample-households';

const database = createDatabase(() => openDatabaseAsync('mirisem-dev.db'));

function DevApp(): ReactNode {
  const [options, setOptions] = useState<FakeOptions>({ today: null, serverResponse: 'samePack' });
  // Samples are written behind the app's query cache, so loading them mounts the app again.
  const [mountCount, setMountCount] = useState(0);
  const getCurrentTime = createFakeClock(options.today);
  const fetchRulesPack = createFakeFetcher(options.serverResponse, getCurrentTime);

  async function handleLoadSamples(householdCount: number): Promise<void> {
    await loadSampleHouseholds(database, { householdCount, resultsPerHousehold: 1, now: getCurrentTime() });
    setMountCount(mountCount + 1);
  }

  return (
    <View style={styles.window}>
      <MirisemApp
        key={mountCount}
        dependencies={{ database, keyValueStore: AsyncStorage, getCurrentTime, fetchRulesPack }}
      />
      <DevToolbar options={options} onChange={setOptions} onLoadSamples={handleLoadSamples} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});

registerRootComponent(DevApp);
