import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';

interface Props {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: Props): ReactNode {
  return (
    <View role={title === undefined ? undefined : 'group'} style={cardStyle}>
      {title !== undefined && (
        <View style={styles.header}>
          <View style={styles.heading}>
            <View style={styles.accentBar} />
            <Typography role="heading" aria-level={2} variant="section">
              {title}
            </Typography>
          </View>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  accentBar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.brand },
});

/** For a pressable that looks like a card. */
export const cardStyle = styles.card;
