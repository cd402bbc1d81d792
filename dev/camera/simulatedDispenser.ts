import { getElapsedMs, getTimingStartGal, isStarted, type TimerState } from '@/domain/timer';
import { sumGallons } from '@/domain/volume';

const SIMULATED_GPM = 8.4;

/**
 * Returns the gallons on a dispenser that passes the start offset at Start, and that stops
 * `overrunMs` after Stop.
 */
export function getSimulatedTotal(timer: TimerState, monotonicMs: number, overrunMs = 0): number {
  if (!isStarted(timer)) return 0;

  const flowDurationMs = Math.min(
    monotonicMs - timer.startedAtMonotonic,
    getElapsedMs(timer, monotonicMs) + overrunMs,
  );
  const dispensedGal = (SIMULATED_GPM * flowDurationMs) / 60_000;
  return sumGallons([getTimingStartGal(timer), dispensedGal]);
}
