import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';

import { useDependencies } from '@/api/dependencies';
import type { Language } from '@/lib/i18n';
import { readSettings, SETTINGS_KEY } from '@/services/settings/api';
import { DEFAULT_SETTINGS, type Settings } from '@/services/settings/types';

export function useSettings<Selection = Settings>(
  select?: (settings: Settings) => Selection,
): UseQueryResult<Selection> {
  const { keyValueStore } = useDependencies();
  return useQuery({ queryKey: [SETTINGS_KEY], queryFn: () => readSettings(keyValueStore), select });
}

/** Renders again only when this setting changes. */
export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettings((settings) => settings[key]).data ?? DEFAULT_SETTINGS[key];
}

/** The chosen language. Without a choice, a Korean device gets Korean and any other gets English. */
export function useLanguage(): Language {
  const [deviceLocale] = useLocales();
  return useSetting('language') ?? (deviceLocale.languageCode === 'ko' ? 'ko' : 'en');
}
