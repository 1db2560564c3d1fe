import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { TONE_ICONS } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomPadding } from '@/hooks/use-bottom-padding';

export type ToastTone = 'success' | 'warning' | 'danger';

/** Lets taps pass through to the screen under the toast. */
export function ToastContainer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

export function ToastMessage({ message, tone }: { message: string; tone: ToastTone }): ReactNode {
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.lg;
  const marginBottom = useBottomPadding() + sizes.tabBar + spacing.xl;
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.toast, { width, marginBottom, backgroundColor: colors[tone] }]}>
      <Icon name={TONE_ICONS[tone]} color="inverse" />
      <Typography isBold color="inverse">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
});
