import * as fc from 'fast-check';

import { INPUT_LIMIT, normalizeInput } from '@/reader/normalizeInput';

function normalizeLuma(luma: ArrayLike<number>): Float32Array {
  return normalizeInput({ width: 16, height: 8, values: Float32Array.from(luma) }).values;
}

test('maps a uniform plane to zero', () => {
  const values = normalizeLuma(new Uint8Array(128).fill(200));

  expect(Math.max(...values.map(Math.abs))).toBeCloseTo(0);
});

test('makes a dark pixel negative in both channels', () => {
  const values = normalizeLuma(new Uint8Array(128).fill(200).fill(20, 0, 1));

  expect([...values.subarray(0, 2)].map(Math.sign)).toEqual([-1, -1]);
});

test('keeps every value within INPUT_LIMIT', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 128, maxLength: 128 }), (luma) =>
      normalizeLuma(luma).every((value) => Math.abs(value) < INPUT_LIMIT),
    ),
    { seed: 1, numRuns: 50 },
  );
});
