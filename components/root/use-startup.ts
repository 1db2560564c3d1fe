import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { HOME_HOUSEHOLD_COUNT, SPLASH_TIMEOUT_MS } from '@/constants/config';
import { fonts } from '@/constants/theme';
import { useDrafts } from '@/services/drafts/queries';
import { useActiveHousehold, useHouseholdCount, useHouseholdList } from '@/services/households/queries';
import { useDownloadedPacks } from '@/services/rules/queries';
import { useSettings } from '@/services/settings/queries';

const FONT_ASSETS = {
  [fonts.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [fonts.semibold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  ...Ionicons.font,
};

/**
 * Loads the fonts, settings, packs and Home's records side by side, so that Home renders once.
 * Returns true from when all have settled or the timeout has passed.
 */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const queries = [
    useSettings(),
    useDownloadedPacks(),
    useHouseholdCount(),
    useActiveHousehold(),
    useDrafts(),
    useHouseholdList('', HOME_HOUSEHOLD_COUNT),
  ];
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const pendingQueries = queries.filter(({ isPending }) => isPending);
  if (!hasStarted && (areFontsLoaded || fontError) && pendingQueries.length === 0) setHasStarted(true);
  return hasStarted;
}
