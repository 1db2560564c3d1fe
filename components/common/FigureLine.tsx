import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-text-scale';
import type { Figure } from '@/lib/text/common';

/** A label this short never wraps, so it needs no minimum width. */
const MAX_SHORT_LABEL_LENGTH = 3;

/** A label at the left and its value at the right. The value moves to its own line when it must. */
export const FigureLine = memo(function FigureLine({ label, caption, value, isTotal }: Figure): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.line}>
      <Typography
        isBold={isTotal}
        color={isTotal ? 'text' : 'secondary'}
        style={!isLargeText && label.length > MAX_SHORT_LABEL_LENGTH && styles.wrappingLabel}
      >
        {label}
      </Typography>
      <Typography
        variant={isTotal ? 'section' : 'body'}
        isBold
        color={isTotal ? 'brand' : 'text'}
        style={styles.value}
      >
        {value}
      </Typography>
      {caption !== undefined && (
        <Typography variant="caption" style={styles.caption}>
          {caption}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  wrappingLabel: { flexBasis: 86, flexGrow: 1 },
  value: { marginLeft: 'auto', textAlign: 'right' },
  caption: { width: '100%' },
});
