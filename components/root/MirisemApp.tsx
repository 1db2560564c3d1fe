import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { Dependencies } from '@/api/dependencies';
import { AppProviders } from '@/components/root/AppProviders';
import { LIBRARY_LOADERS, loadToastModule } from '@/components/root/lazy-modules';
import { ModulePreloader } from '@/components/root/ModulePreloader';
import { setUpPlatform } from '@/lib/platform-setup';
import { waitForPaint } from '@/lib/scheduling';

const ROUTES = require.context('../../app');
const HOME_ROUTE_PATHS = ['./_layout.tsx', './(tabs)/_layout.tsx', './(tabs)/index.tsx'];
const MODULE_LOADERS = [
  ...LIBRARY_LOADERS,
  ...ROUTES.keys().map((path) => () => ROUTES(path)),
  loadToastModule,
];

setUpPlatform();

/** The whole app. The production and the dev entry each render it with their own dependencies. */
export function MirisemApp({ dependencies }: { dependencies: Dependencies }): ReactNode {
  // Home's code is evaluated while the fonts load and SQLite opens.
  useEffect(() => {
    void waitForPaint().then(() => HOME_ROUTE_PATHS.forEach((path) => ROUTES(path)));
  }, []);

  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={ROUTES} />

      <ModulePreloader loaders={MODULE_LOADERS} />
    </AppProviders>
  );
}
