import type { DrawStore } from '@/services/types';

import type { CameraCondition } from './camera/createSimulatedCamera';
import { seedDrawLimit, seedManySites, seedSampleWeek, seedShortLog } from './sampleData';

export type Scenario = {
  /** Fills the database the first time that the scenario opens. */
  seedStore?: (drawStore: DrawStore, nowMs: number) => void;
  isReadOnly?: boolean;
  isCorrupt?: boolean;
  cameraCondition?: CameraCondition;
  isReaderScripted?: boolean;
  /** How long the simulated dispenser keeps running after Stop. */
  dispenserOverrunMs?: number;
};

export const DEFAULT_SCENARIO_NAME = 'fresh';

const SCENARIOS: Record<string, Scenario> = {
  [DEFAULT_SCENARIO_NAME]: {},
  sample: { seedStore: seedSampleWeek },
  'five-draws': { seedStore: seedShortLog },
  'draw-limit': { seedStore: seedDrawLimit },
  'many-sites': { seedStore: seedManySites },
  'write-error': { seedStore: seedSampleWeek, isReadOnly: true },
  'open-error': { isCorrupt: true },
  'camera-scripted': { isReaderScripted: true },
  'camera-denied': { cameraCondition: 'denied' },
  'camera-revoked': {
    cameraCondition: 'denied',
    seedStore: (drawStore) =>
      drawStore.saveSettings({ ...drawStore.getSettings(), mode: 'camera' }),
  },
  'camera-unreadable': { cameraCondition: 'fogged' },
  'camera-failed': { cameraCondition: 'failing' },
  'camera-sideways': { cameraCondition: 'sideways' },
  'camera-price-row': { cameraCondition: 'aimedAtSale' },
  'camera-overrun': { dispenserOverrunMs: 4000 },
};

export function getScenario(scenarioName: string): Scenario {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    const knownNames = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${scenarioName}": expected one of ${knownNames}`);
  }
  return scenario;
}
