import { resolveTouchTimeMs } from '@/domain/touchTime';

/** January 8, 2027, 9:41 AM in the local time zone. */
export const START_WALL_TIME_MS = new Date(2027, 0, 8, 9, 41).getTime();
const START_UPTIME_MS = 3_600_000;

/** A clock that moves only when a test moves it, independently of Jest's timers. */
export function createFakeClock() {
  let monotonicMs = START_UPTIME_MS;
  let wallTimeMs = START_WALL_TIME_MS;

  return {
    getMonotonicMs: () => monotonicMs,
    getTouchMonotonicMs: (touchTimestampMs) => resolveTouchTimeMs(touchTimestampMs, monotonicMs),
    getWallTimeMs: () => wallTimeMs,

    advanceTime(durationMs) {
      monotonicMs += durationMs;
      wallTimeMs += durationMs;
    },

    /** Simulates a change of the device time or, with a positive `deltaMs`, a suspend. */
    shiftWallTime(deltaMs) {
      wallTimeMs += deltaMs;
    },

    simulateReboot(uptimeMs) {
      monotonicMs = uptimeMs;
      wallTimeMs += uptimeMs;
    },
  };
}
