import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Dependencies } from '@/api/dependencies';
import { DependencyProviders } from '@/components/root/DependencyProviders';
import { setUpPlatform } from '@/lib/platform-setup';

const ROUTES = require.context('../../app');

setUpPlatform();

/** The whole app. The production and the dev entry each render it with their own dependencies. */
export function MirisemApp({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <DependencyProviders dependencies={dependencies}>
      <ExpoRoot context={ROUTES} />
    </DependencyProviders>
  );
}
