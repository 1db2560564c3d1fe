import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The space to leave at the bottom edge. Samsung's three-button bar may report an inset of 0. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.sm;
}
