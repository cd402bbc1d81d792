import { resolveTouchTimeMs } from '@/domain/touchTime';

import type { Clock } from './types';

/** In React Native 0.86, `performance.now()` and touch timestamps both count from boot. */
export const deviceClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getTouchMonotonicMs: (touchTimestampMs) =>
    resolveTouchTimeMs(touchTimestampMs, performance.now()),
  getWallTimeMs: () => Date.now(),
};
