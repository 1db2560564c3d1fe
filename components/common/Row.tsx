import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface Props {
  /** Pushes the children to the two ends. */
  isSpread?: boolean;
  children: ReactNode;
}

/** Lays children out side by side, and wraps them when they don't fit. */
export function Row({ isSpread, children }: Props): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
