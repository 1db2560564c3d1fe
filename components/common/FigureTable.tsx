import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureLine } from '@/components/common/FigureLine';
import { colors, spacing } from '@/constants/theme';
import { describeFigure, type Figure } from '@/lib/text/common';

export function FigureTable({ figures }: { figures: Figure[] }): ReactNode {
  if (figures.length === 0) return null;
  return (
    <View role="list">
      {figures.map((figure, index) => (
        <View key={index} accessible role="listitem" aria-label={describeFigure(figure)} style={styles.row}>
          <FigureLine {...figure} />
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
