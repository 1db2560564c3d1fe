import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_LOAD_TIMEOUT_MS } from '@/constants/config';
import { fonts } from '@/constants/theme';

const FONT_ASSETS = {
  [fonts.regular]: require('@/assets/fonts/Pretendard-Regular.otf'),
  [fonts.semibold]: require('@/assets/fonts/Pretendard-SemiBold.otf'),
  ...Ionicons.font,
};

/** Also true after a failure or a timeout, so that the app never stays on the splash screen. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), FONT_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return isLoaded || error !== null || hasTimedOut;
}
