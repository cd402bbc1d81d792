import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { subscribeToAppState } from '@/contexts/useAppStateListener';

/** Checks the permission at mount and on each return to the foreground, as from Settings. */
export function useCameraPermissionCheck(onResult: (isGranted: boolean) => void): void {
  const { camera } = useServices();
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    let isMounted = true;
    async function checkPermission() {
      const isGranted = await camera.checkPermission().catch(() => false);
      if (isMounted) reportResult(isGranted);
    }

    void checkPermission();
    const unsubscribe = subscribeToAppState((appState) => {
      if (appState === 'active') void checkPermission();
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [camera]);
}
