import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Language } from '@/lib/i18n';

/** Keeps the splash screen up until fonts, settings and rules are loaded. */
export function setUpPlatform(): void {
  void preventAutoHideAsync();
}

/** Only the browser has a document. */
export function setDocumentLanguage(_language: Language): void {}
