import { startTransition, useEffect, useState } from 'react';

import { useTimer } from '@/contexts/TimerContext';
import { IDLE_TIMER, isStarted, type TimerState } from '@/domain/timer';

/** Longer than the native transition from Stop to the next screen. */
const COVER_DELAY_MS = 800;

/**
 * Returns the state that the Meter shows. It is idle once the next screen has covered a stopped
 * draw, so that Save reveals a Meter that has already rendered.
 */
export function useDisplayedTimer(): TimerState {
  const { timer, prompt } = useTimer();
  const [coveredDrawId, setCoveredDrawId] = useState<string>();
  const stoppedDrawId = isStarted(timer) && timer.status !== 'running' ? timer.drawId : null;

  useEffect(() => {
    if (stoppedDrawId === null) return undefined;
    const timeoutId = setTimeout(
      () => startTransition(() => setCoveredDrawId(stoppedDrawId)),
      COVER_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [stoppedDrawId]);

  // After a reboot, the stored start time gives no elapsed time to show.
  return stoppedDrawId === coveredDrawId || prompt?.kind === 'reboot' ? IDLE_TIMER : timer;
}
