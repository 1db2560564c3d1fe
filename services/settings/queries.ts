import { useSuspenseQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';

import { useDependencies } from '@/api/dependencies';
import type { Language } from '@/lib/i18n';
import { readSettings, SETTINGS_KEY } from '@/services/settings/api';
import type { Settings } from '@/services/settings/types';

/** Suspends only on the first read, while the splash screen is up. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  const { keyValueStore } = useDependencies();
  return useSuspenseQuery({
    queryKey: [SETTINGS_KEY],
    queryFn: () => readSettings(keyValueStore),
    select: (settings) => settings[key],
  }).data;
}

/** The chosen language. Without a choice, a Korean device gets Korean and any other gets English. */
export function useLanguage(): Language {
  const [deviceLocale] = useLocales();
  return useSetting('language') ?? (deviceLocale.languageCode === 'ko' ? 'ko' : 'en');
}
