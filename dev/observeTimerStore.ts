import { IDLE_TIMER, type TimerState } from '@/domain/timer';
import type { TimerStore } from '@/services/types';

type ObservedTimerStore = TimerStore & { getTimer: () => TimerState };

/** Exposes the state that passes through `store`, so that a stand-in can follow the draw. */
export function observeTimerStore(store: TimerStore): ObservedTimerStore {
  let latestTimer = IDLE_TIMER;
  return {
    getTimer: () => latestTimer,

    async loadTimer() {
      latestTimer = await store.loadTimer();
      return latestTimer;
    },

    saveTimer(timer) {
      latestTimer = timer;
      return store.saveTimer(timer);
    },
  };
}
