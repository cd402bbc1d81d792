import type { TimerState } from '@/domain/timer';
import { createTotalReader } from '@/reader/createTotalReader';
import type { Clock, Services } from '@/services/types';

import type { Scenario } from '../scenarios';
import { createScriptedTotalReader, getScriptedTotal } from '../scriptedTotalReader';
import { createSimulatedCamera } from './createSimulatedCamera';
import { getSimulatedTotal } from './simulatedDispenser';

export function createCameraServices(
  { cameraCondition, isReaderScripted, dispenserOverrunMs }: Scenario,
  clock: Clock,
  getTimer: () => TimerState,
): Pick<Services, 'camera' | 'totalReader'> {
  function getTotalGal(monotonicMs: number): number {
    const scriptedTotal = isReaderScripted ? getScriptedTotal(getTimer()) : null;
    return scriptedTotal ?? getSimulatedTotal(getTimer(), monotonicMs, dispenserOverrunMs);
  }

  return {
    camera: createSimulatedCamera({ clock, condition: cameraCondition, getTotalGal }),
    totalReader: isReaderScripted ? createScriptedTotalReader(getTimer) : createTotalReader(),
  };
}
