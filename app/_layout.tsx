import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { Stack } from 'expo-router';
import { Suspense, type ReactNode } from 'react';

import { AppearanceProvider } from '@/components/root/AppearanceProvider';
import { AppFrame } from '@/components/root/AppFrame';
import { RulesProvider } from '@/components/root/RulesProvider';
import { colors } from '@/constants/theme';
import { useFontsReady } from '@/hooks/use-fonts-ready';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export default function RootLayout(): ReactNode {
  const areFontsReady = useFontsReady();
  return (
    <Suspense>
      <AppearanceProvider>
        <OverlayProvider>
          <ToastProvider>
            <RulesProvider>
              {areFontsReady && (
                <AppFrame>
                  <Stack screenOptions={SCREEN_OPTIONS} />
                </AppFrame>
              )}
            </RulesProvider>
          </ToastProvider>
        </OverlayProvider>
      </AppearanceProvider>
    </Suspense>
  );
}
