import { estimateLiveGpm, isSegmentTest } from '@/domain/recognition';

import { buildSample } from '../support/builders';

test.each([
  ['888.888', true],
  ['8888.88', true],
  ['888888', true],
  ['88.888', true],
  ['8.888', false],
  ['888.880', false],
  ['0.888', false],
])('%s is the segment test: %s', (text, expected) => {
  expect(isSegmentTest(buildSample(text))).toBe(expected);
});

test.each([
  ['884.500', 30_000, 8],
  ['880.500', 30_000, 0],
  ['880.499', 30_000, null],
  ['910.500', 30_000, 60],
  ['910.510', 30_000, null],
  ['888.888', 30_000, null],
  ['880.500', 0, null],
])('%s at %i ms from 880.000 with offset 0.500 estimates %s', (text, elapsedMs, expectedGpm) => {
  const timer = { status: 'running', startTotal: 880, offsetGal: 0.5, startedAtMonotonic: 1000 };

  expect(estimateLiveGpm(timer, buildSample(text, 1000 + elapsedMs))).toBe(expectedGpm);
});
