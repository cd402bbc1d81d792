import type { DrawStore } from '@/services/types';

import { seedDrawLimit, seedManySites, seedSampleWeek, seedShortLog } from './sampleData';

export type Scenario = {
  /** Fills the database the first time that the scenario opens. */
  seedStore?: (drawStore: DrawStore, nowMs: number) => void;
  isReadOnly?: boolean;
  isCorrupt?: boolean;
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
};

export function getScenario(scenarioName: string): Scenario {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    const knownNames = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario "${scenarioName}": expected one of ${knownNames}`);
  }
  return scenario;
}
