import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Evaluates the screens' modules, one in each idle period, while no read is under way.
 * The first tap on a screen then does not wait for its code.
 */
export function RoutePreloader({ routes }: { routes: ReturnType<typeof require.context> }): null {
  const [pendingPaths, setPendingPaths] = useState(() => routes.keys());
  const isReading = useIsFetching() > 0;

  useEffect(() => {
    if (isReading || pendingPaths.length === 0) return;
    const handle = requestIdleCallback(() => {
      routes(pendingPaths[0]);
      setPendingPaths(pendingPaths.slice(1));
    });
    return () => cancelIdleCallback(handle);
  }, [isReading, pendingPaths, routes]);

  return null;
}
