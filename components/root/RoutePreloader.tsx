import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 20;

/**
 * Evaluates the screens' modules, one at a time, while no read is under way.
 * The first tap on a screen then does not wait for its code.
 */
export function RoutePreloader({ routes }: { routes: ReturnType<typeof require.context> }): null {
  const [pendingPaths, setPendingPaths] = useState(() => routes.keys());
  const isReading = useIsFetching() > 0;

  useEffect(() => {
    if (isReading || pendingPaths.length === 0) return;
    const timer = setTimeout(() => {
      routes(pendingPaths[0]);
      setPendingPaths(pendingPaths.slice(1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isReading, pendingPaths, routes]);

  return null;
}
