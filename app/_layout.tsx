import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/root/AppFrame';
import { renderWithErrorBoundary, RootCrash } from '@/components/root/CrashScreen';
import { DroppedPackToast } from '@/components/root/DroppedPackToast';
import { ToastHost } from '@/components/root/ToastHost';
import { colors } from '@/constants/theme';

export const ErrorBoundary = RootCrash;

export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export default function RootLayout(): ReactNode {
  return (
    <ToastHost>
      <DroppedPackToast />
      <AppFrame>
        <Stack screenLayout={renderWithErrorBoundary} screenOptions={SCREEN_OPTIONS} />
      </AppFrame>
    </ToastHost>
  );
}
