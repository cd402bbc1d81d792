import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { getElapsedMs, type TimerState } from '@/domain/timer';

/** Half of the display's resolution, so that interval jitter never skips a tenth of a second. */
const TICK_INTERVAL_MS = 50;

/** Re-renders the calling component on every tick while `timer` runs. */
export function useElapsedMs(timer: TimerState): number {
  const { clock } = useServices();
  const [lastTickMs, setLastTickMs] = useState(clock.getMonotonicMs);
  const isRunning = timer.status === 'running';

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setLastTickMs(clock.getMonotonicMs()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning, clock]);

  // Until a draw's first tick, `lastTickMs` precedes its start.
  return getElapsedMs(
    timer,
    isRunning ? Math.max(lastTickMs, timer.startedAtMonotonic) : lastTickMs,
  );
}
