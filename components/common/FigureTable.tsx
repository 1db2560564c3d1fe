import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { colors, spacing } from '@/constants/theme';
import type { Figure } from '@/lib/text/common';

export function FigureTable({ figures }: { figures: Figure[] }): ReactNode {
  if (figures.length === 0) return null;
  return (
    <View role="list">
      {figures.map(({ label, value }, index) => (
        <View key={index} accessible role="listitem" aria-label={`${label}: ${value}`} style={styles.row}>
          <Typography color="secondary">{label}</Typography>
          <Typography isBold style={styles.value}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.page,
  },
  value: { flexGrow: 1, textAlign: 'right' },
});
