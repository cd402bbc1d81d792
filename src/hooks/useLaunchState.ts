import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { loadLaunchState, type LaunchState } from '@/contexts/launchState';
import type { Services } from '@/services/types';

/** Returns null while loading. A failure goes to the nearest error boundary. */
export function useLaunchState(createServices: () => Promise<Services>): LaunchState | null {
  const { showBoundary } = useErrorBoundary();
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);

  useEffect(() => {
    createServices().then(loadLaunchState).then(setLaunchState, showBoundary);
  }, [createServices, showBoundary]);

  return launchState;
}
