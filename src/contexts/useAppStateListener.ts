import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

type AppStateListener = (appState: AppStateStatus) => void;

/** Returns the function that unsubscribes `listener`. */
export function subscribeToAppState(listener: AppStateListener): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Calls `listener` whenever the app enters or leaves the foreground. */
export function useAppStateListener(listener: AppStateListener): void {
  useEffect(() => subscribeToAppState(listener), [listener]);
}
