import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DEFAULT_SETTINGS } from '@/domain/settings';

import { App } from '../../App';
import { createFakeServices } from '../fakes/createFakeServices';

const appStateListeners = new Set();

export const user = userEvent.setup();

/** Runs pending promises, and the Jest timers that are due within `durationMs`. */
export async function runTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
}

export function installFakeAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function launchApp(createServices) {
  installFakeAppState();
  render(<App createServices={createServices} />);
  await runTimers();
}

/** Renders the real `App` on fake services that hold the given data, and returns those services. */
export async function renderApp({
  sites = [],
  draws = [],
  settings = {},
  ...serviceOverrides
} = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  sites.forEach((site) => services.drawStore.addSite(site));
  draws.forEach((draw) => services.drawStore.saveDraw(draw));
  services.drawStore.saveSettings({ ...DEFAULT_SETTINGS, ...settings });
  await launchApp(async () => services);
  return services;
}

/** Simulates a force-quit and a new launch: only the data in `services` survives. */
export async function relaunchApp(services) {
  screen.unmount();
  await launchApp(async () => services);
}
