import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { subscribeToAppState } from '@/contexts/useAppStateListener';

/**
 * Returns the start of the current local day, read on each render and on each return to the
 * foreground. React Compiler would cache a direct read of the clock.
 */
export function useTodayStartMs(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    startOfDay(clock.getWallTimeMs()).getTime(),
  );
}
