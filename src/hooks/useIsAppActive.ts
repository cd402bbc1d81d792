import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { subscribeToAppState } from '@/contexts/useAppStateListener';

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}
