import type { PropsWithChildren } from 'react';

import { IDLE_TIMER, isStarted, type TimerState } from '@/domain/timer';
import type { Services } from '@/services/types';

import { CameraControlsProvider } from './CameraControlsContext';
import { DrawLogProvider } from './DrawLogContext';
import { ServicesContext } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { TimerProvider } from './TimerContext';

/** Everything that the providers need and that loads asynchronously. */
export type LaunchState = { services: Services; initialTimer: TimerState };

export async function loadLaunchState(services: Services): Promise<LaunchState> {
  const timer = await services.timerStore.loadTimer();
  // A kill between saving a draw and resetting the timer leaves that draw in the timer store.
  const isAlreadySaved =
    isStarted(timer) && services.drawStore.listDraws().some((draw) => draw.id === timer.drawId);
  return { services, initialTimer: isAlreadySaved ? IDLE_TIMER : timer };
}

export function AppProviders({ services, initialTimer, children }: PropsWithChildren<LaunchState>) {
  return (
    <ServicesContext value={services}>
      <SettingsProvider>
        <DrawLogProvider>
          <TimerProvider initialTimer={initialTimer}>
            <CameraControlsProvider>{children}</CameraControlsProvider>
          </TimerProvider>
        </DrawLogProvider>
      </SettingsProvider>
    </ServicesContext>
  );
}
