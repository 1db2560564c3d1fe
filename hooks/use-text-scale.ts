import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** The narrowest screen, in points at normal text size, on which two columns of text fit. */
const MIN_TWO_COLUMN_WIDTH = 280;

export const TextScaleContext = createContext(1);

/** The in-app text scale. The system applies its own font scale on top of it. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

/** True when text is so large for the screen that side-by-side layouts must stack. */
export function useIsLargeText(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return Math.min(width, sizes.maxContentWidth) / (fontScale * useTextScale()) < MIN_TWO_COLUMN_WIDTH;
}
