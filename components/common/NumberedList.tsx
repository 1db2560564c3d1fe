import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';

export function NumberedList({ items }: { items: string[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} accessible role="listitem" style={styles.item}>
          <Typography isBold color="brand" style={styles.number}>
            {index + 1}.
          </Typography>
          <Typography>{item}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  number: { flexShrink: 0 },
});
