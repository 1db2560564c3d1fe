import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Dependencies } from '@/api/dependencies';
import { AppProviders } from '@/components/root/AppProviders';
import { RoutePreloader } from '@/components/root/RoutePreloader';
import { setUpPlatform } from '@/lib/platform-setup';

const ROUTES = require.context('../../app');

setUpPlatform();

/** The whole app. The production and the dev entry each render it with their own dependencies. */
export function MirisemApp({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={ROUTES} />
      <RoutePreloader routes={ROUTES} />
    </AppProviders>
  );
}
