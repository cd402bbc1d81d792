import { IDLE_TIMER, isStarted, type TimerState } from '@/domain/timer';
import type { Services } from '@/services/types';

/** Everything that the providers need and that loads asynchronously. */
export type LaunchState = { services: Services; initialTimer: TimerState };

export async function loadLaunchState(services: Services): Promise<LaunchState> {
  const timer = await services.timerStore.loadTimer();
  // A kill between saving a draw and resetting the timer leaves that draw in the timer store.
  const isAlreadySaved =
    isStarted(timer) && services.drawStore.listDraws().some((draw) => draw.id === timer.drawId);
  return { services, initialTimer: isAlreadySaved ? IDLE_TIMER : timer };
}
