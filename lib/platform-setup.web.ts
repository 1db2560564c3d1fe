import { enableScreens } from 'react-native-screens';

import type { Language } from '@/lib/i18n';

const SPACE_ACTIVATED_ROLES = '[role="checkbox"], [role="radio"]';

/** react-native-web activates only buttons with Space. */
function handleKeyDown(event: KeyboardEvent): void {
  if (
    event.key === ' ' &&
    event.target instanceof HTMLElement &&
    event.target.matches(SPACE_ACTIVATED_ROLES)
  ) {
    event.preventDefault();
    event.target.click();
  }
}

/** Gives the browser build the behaviour that a phone has natively. */
export function setUpPlatform(): void {
  // Takes inactive tabs out of the layout and the keyboard order.
  enableScreens();
  document.body.style.wordBreak = 'keep-all';
  document.addEventListener('keydown', handleKeyDown);
}

export function setDocumentLanguage(language: Language): void {
  document.documentElement.lang = language;
}
