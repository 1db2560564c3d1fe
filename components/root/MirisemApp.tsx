import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Dependencies } from '@/api/dependencies';
import { AppProviders } from '@/components/root/AppProviders';
import { LIBRARY_LOADERS, loadToastModule } from '@/components/root/lazy-modules';
import { ModulePreloader } from '@/components/root/ModulePreloader';
import { setUpPlatform } from '@/lib/platform-setup';

const ROUTES = require.context('../../app');
const MODULE_LOADERS = [
  ...LIBRARY_LOADERS,
  ...ROUTES.keys().map((path) => () => ROUTES(path)),
  loadToastModule,
];

setUpPlatform();

/** The whole app. The production and the dev entry each render it with their own dependencies. */
export function MirisemApp({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={ROUTES} />

      <ModulePreloader loaders={MODULE_LOADERS} />
    </AppProviders>
  );
}
