import { resolveTouchTimeMs } from '@/domain/touchTime';

test.each([
  ['a recent timestamp', 99_700, 99_700],
  ['a timestamp in the future', 100_001, 100_000],
  ['an implausibly old timestamp', 94_999, 100_000],
  ['a missing timestamp', undefined, 100_000],
])('at 100000 ms, %s (%j) resolves to %d', (_, touchTimestampMs, expectedMs) => {
  expect(resolveTouchTimeMs(touchTimestampMs, 100_000)).toBe(expectedMs);
});
