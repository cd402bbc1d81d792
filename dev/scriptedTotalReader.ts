import { isStarted, type TimerState } from '@/domain/timer';
import type { TotalReader } from '@/services/types';

/** Returns 1234.100 until Start, null while the timer runs, and 1240.100 after Stop. */
export function getScriptedTotal(timer: TimerState): number | null {
  if (timer.status === 'running') return null;
  return isStarted(timer) ? 1240.1 : 1234.1;
}

/** A reader that ignores the frame's pixels. */
export function createScriptedTotalReader(getTimer: () => TimerState): TotalReader {
  return {
    read() {
      const value = getScriptedTotal(getTimer());
      return Promise.resolve(value === null ? null : { value, decimalCount: 3, confidence: 1 });
    },
  };
}
