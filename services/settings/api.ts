import type { Dependencies, KeyValueStore } from '@/api/dependencies';
import { DOWNLOADED_PACKS_KEY } from '@/services/rules/api';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/services/settings/types';

export const SETTINGS_KEY = 'settings';

/** Unreadable settings give the defaults: they must never keep the app from starting. */
export async function readSettings(store: KeyValueStore): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await store.getItem(SETTINGS_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function writeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function deleteAllData({ database, keyValueStore }: Dependencies): Promise<void> {
  // Every other table cascades from HouseholdProfile.
  await database.runDeletion((connection) =>
    connection.execAsync('DELETE FROM ProfileDraft; DELETE FROM HouseholdProfile;'),
  );
  await keyValueStore.multiRemove([SETTINGS_KEY, DOWNLOADED_PACKS_KEY]);
}
