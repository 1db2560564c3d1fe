import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { Typography } from '@/components/common/Typography';
import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useIsSlow } from '@/hooks/use-is-slow';
import { useIsLargeText } from '@/hooks/use-text-scale';
import { useThrottledPress } from '@/hooks/use-throttled-press';

type Variant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerOutline';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Ignores taps, and shows a spinner if it lasts. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'inverse',
  secondary: 'brand',
  neutral: 'text',
  danger: 'inverse',
  dangerOutline: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { isThrottled, handlePress } = useThrottledPress(onPress);
  const showsSpinner = useIsSlow(isBusy);
  const isLargeText = useIsLargeText();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : handlePress}
      style={[styles.button, styles[variant], (isThrottled || isBusy) && styles.inert, style]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !showsSpinner && !isLargeText && <Icon name={icon} color={color} />}
      <Typography isBold isCentered color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  inert: { pointerEvents: 'none' },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.brand },
  neutral: { backgroundColor: colors.line },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.dangerLine },
});
