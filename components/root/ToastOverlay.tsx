import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { TONE_ICONS } from '@/components/common/Notice';
import { Typography } from '@/components/common/Typography';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import type { Toast } from '@/hooks/use-show-toast';

const TOAST_DURATION_MS = 5_000;

/** Lets taps pass through to the screen under the toast. */
function ToastContainer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

function ToastMessage({ message, tone }: Toast): ReactNode {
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

const useToast = createToastHook(ToastContainer, View);

function ToastPresenter({ toast }: { toast: Toast }): null {
  const { show, closeAll } = useToast();
  useEffect(() => {
    closeAll();
    show({ duration: TOAST_DURATION_MS, render: () => <ToastMessage {...toast} /> });
  }, [closeAll, show, toast]);
  return null;
}

/** Shows `toast` each time it is a new object. */
export function ToastOverlay({ toast }: { toast: Toast }): ReactNode {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastPresenter toast={toast} />
      </ToastProvider>
    </OverlayProvider>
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
