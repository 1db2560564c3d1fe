import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from '@/components/common/Row';
import { Typography } from '@/components/common/Typography';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';

interface Props {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Also for anything else that has the shape of a card. */
export function useCardStyle(): StyleProp<ViewStyle> {
  return useIsLargeText() ? [styles.card, styles.narrowPadding] : styles.card;
}

export function Card({ title, accessory, children }: Props): ReactNode {
  const cardStyle = useCardStyle();
  if (title === undefined) return <View style={cardStyle}>{children}</View>;

  const heading = (
    <View style={styles.heading}>
      <View style={styles.accentBar} />
      <Typography role="heading" aria-level={2} variant="section">
        {title}
      </Typography>
    </View>
  );
  return (
    <View role="group" style={cardStyle}>
      {accessory ? (
        <Row isSpread>
          {heading}
          {accessory}
        </Row>
      ) : (
        heading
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
  narrowPadding: { paddingHorizontal: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  accentBar: { width: 4, height: 16, borderRadius: 2, backgroundColor: colors.brand },
});
