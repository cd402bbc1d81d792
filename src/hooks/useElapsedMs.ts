import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getElapsedMs, type TimerState } from '@/domain/timer';

/** Half of the display's resolution, so that interval jitter never skips a tenth of a second. */
const TICK_INTERVAL_MS = 50;

/** Re-renders the calling component on every tick while `timer` runs. */
export function useElapsedMs(timer: TimerState): number {
  const { clock } = useServices();
  const [, setTickCount] = useState(0);
  const isRunning = timer.status === 'running';

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setTickCount((count) => count + 1), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return getElapsedMs(timer, clock.getMonotonicMs());
}
