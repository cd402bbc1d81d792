import { deviceClock } from '@/services/deviceClock';
import type { Clock, Services } from '@/services/types';
import { createTimerStore, type KeyValueStorage } from '@/storage/timerStore';

import { openBrowserDrawStore } from './browserDrawStore';
import { browserFileSharer } from './browserFileSharer';
import { createCameraServices } from './camera/createCameraServices';
import { observeTimerStore } from './observeTimerStore';
import { DEFAULT_SCENARIO_NAME, getScenario } from './scenarios';

/** A browser restarts `performance.now()` on reload. Adding the origin keeps it running. */
const browserClock: Clock = {
  ...deviceClock,
  getMonotonicMs: () => performance.timeOrigin + deviceClock.getMonotonicMs(),
  getTouchMonotonicMs: (touchTimestampMs) =>
    performance.timeOrigin + deviceClock.getTouchMonotonicMs(touchTimestampMs),
};

function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(keyPrefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(keyPrefix + key, value)),
  };
}

export async function createPreviewServices(): Promise<Services> {
  const scenarioName =
    new URLSearchParams(location.search).get('scenario') ?? DEFAULT_SCENARIO_NAME;
  const scenario = getScenario(scenarioName);
  const storage = createBrowserStorage(`drawrate/${scenarioName}/`);
  const timerStore = observeTimerStore(createTimerStore(storage));

  return {
    drawStore: await openBrowserDrawStore(storage, scenario),
    timerStore,
    clock: browserClock,
    fileSharer: browserFileSharer,
    ...createCameraServices(scenario, browserClock, timerStore.getTimer),
    createId: () => crypto.randomUUID(),
    triggerHapticTick: () => {},
  };
}
