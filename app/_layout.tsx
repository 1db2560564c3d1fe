import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/root/AppFrame';
import { RulesProvider } from '@/components/root/RulesProvider';
import { ToastHost } from '@/components/root/ToastHost';
import { colors } from '@/constants/theme';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export default function RootLayout(): ReactNode {
  return (
    <ToastHost>
      <RulesProvider>
        <AppFrame>
          <Stack screenOptions={SCREEN_OPTIONS} />
        </AppFrame>
      </RulesProvider>
    </ToastHost>
  );
}
