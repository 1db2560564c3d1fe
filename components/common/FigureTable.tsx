import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureLine } from '@/components/common/FigureLine';
import { colors, spacing } from '@/constants/theme';
import type { Figure } from '@/lib/text/common';

export function FigureTable({ figures }: { figures: Figure[] }): ReactNode {
  if (figures.length === 0) return null;
  return (
    <View role="list">
      {figures.map(({ label, value }, index) => (
        <View key={index} accessible role="listitem" aria-label={`${label}: ${value}`} style={styles.row}>
          <FigureLine label={label} value={value} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.page,
  },
});
