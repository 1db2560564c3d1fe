import { createContext, use } from 'react';

export const TextScaleContext = createContext(1);
export const LargeTextContext = createContext(false);

/** The in-app text scale. The system applies its own font scale on top of it. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

/** True when text is so large for the screen that rows must stack and margins must narrow. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
