import type { PropsWithChildren } from 'react';

import { CameraControlsProvider } from './CameraControlsContext';
import { DrawLogProvider } from './DrawLogContext';
import type { LaunchState } from './launchState';
import { ServicesContext } from './ServicesContext';
import { SettingsProvider } from './SettingsContext';
import { TimerProvider } from './TimerContext';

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
