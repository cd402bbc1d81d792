import { useNavigationContainerRef } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';

import { useTimer } from '@/contexts/TimerContext';
import type { TimerState } from '@/domain/timer';

import type { RootStackParamList } from './types';

type TimerRouteName = 'CameraCapture' | 'EnterReading' | null;

/** Returns the screen that `timer` requires on top of the Meter. */
function getTimerRouteName(timer: TimerState): TimerRouteName {
  if (timer.status === 'stopped') return 'EnterReading';
  if (timer.status === 'capturingStop') return 'CameraCapture';
  return timer.status === 'capturingStart' && timer.startTotal === null ? 'CameraCapture' : null;
}

function createStackState(routeName: TimerRouteName) {
  // The constant key keeps the Meter mounted across resets.
  const routes = [{ name: 'Meter', key: 'Meter' }, ...(routeName ? [{ name: routeName }] : [])];
  return { index: routes.length - 1, routes };
}

/**
 * Returns `NavigationContainer` props that make the stack follow the timer. Screens only apply
 * timer transitions, so a relaunch reaches the same screen as the tap that preceded it.
 */
export function useTimerNavigation() {
  const ref = useNavigationContainerRef<RootStackParamList>();
  const { timer } = useTimer();
  // Lags behind Stop by one render, so that the time freezes before the next screen mounts.
  const wasRunning = useDeferredValue(timer.status === 'running');
  const routeName = wasRunning ? null : getTimerRouteName(timer);
  const appliedRouteNameRef = useRef(routeName);

  useEffect(() => {
    if (appliedRouteNameRef.current === routeName) return;
    appliedRouteNameRef.current = routeName;
    ref.reset(createStackState(routeName));
  }, [ref, routeName]);

  return { ref, initialState: createStackState(routeName) };
}
