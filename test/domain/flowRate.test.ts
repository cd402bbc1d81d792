import * as fc from 'fast-check';

import { calculateGpm, getFlowStatus, isImplausiblyFast, roundGpm } from '@/domain/flowRate';

import { assertProperty } from '../support/assertProperty';

test.each([
  [5.994, 'slow'],
  [5.995, 'inRange'],
  [10.004, 'inRange'],
  [10.005, 'overLimit'],
])('%d GPM of gasoline is %s', (gpm, expectedStatus) => {
  expect(getFlowStatus({ gpm, grade: 'Midgrade' })).toBe(expectedStatus);
});

test.each(['Diesel', 'E85', 'Other'])('%s has no status', (grade) => {
  expect(getFlowStatus({ gpm: 35, grade })).toBeNull();
});

test.each([
  [60, false],
  [60.01, true],
])('%d GPM is implausibly fast: %s', (gpm, expected) => {
  expect(isImplausiblyFast(gpm)).toBe(expected);
});

test('rounds half up exactly as integer arithmetic does', () => {
  // Round durations make ties common.
  const durationsMs = fc.oneof(
    fc.integer({ min: 1000, max: 3_600_000 }),
    fc.constantFrom(12_000, 60_000),
  );
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 999_999 }), durationsMs, (milligallons, elapsedMs) => {
      const expectedHundredths =
        (BigInt(milligallons) * 12_000n + BigInt(elapsedMs)) / BigInt(2 * elapsedMs);
      expect(roundGpm(calculateGpm(milligallons / 1000, elapsedMs))).toBe(
        Number(expectedHundredths) / 100,
      );
    }),
  );
});
