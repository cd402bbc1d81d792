/** No plausible stall delays a touch event longer. An older timestamp is from another clock. */
const MAX_TOUCH_DELAY_MS = 5000;

/** Returns the touch event's own timestamp, or `monotonicMs` when that timestamp is implausible. */
export function resolveTouchTimeMs(touchTimestampMs: number, monotonicMs: number): number {
  const delayMs = monotonicMs - touchTimestampMs;
  return delayMs >= 0 && delayMs <= MAX_TOUCH_DELAY_MS ? touchTimestampMs : monotonicMs;
}
