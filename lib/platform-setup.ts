import { preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen up until fonts, settings and rules are loaded. */
export function setUpPlatform(): void {
  void preventAutoHideAsync();
}
