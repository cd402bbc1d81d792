import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` whenever the app enters or leaves the foreground. */
export function useAppStateListener(listener: (appState: AppStateStatus) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  }, [listener]);
}
