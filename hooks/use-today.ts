import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/api/dependencies';
import { getKoreanDate, type IsoDate } from '@/engine/calendar';

const REFRESH_INTERVAL_MS = 60_000;

function subscribeToDateChanges(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const interval = setInterval(onChange, REFRESH_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(interval);
  };
}

/** The date in Korea. It is read again when the app comes to the front, and while it stays there. */
export function useToday(): IsoDate {
  const { getCurrentTime } = useDependencies();
  return useSyncExternalStore(subscribeToDateChanges, () => getKoreanDate(getCurrentTime()));
}
