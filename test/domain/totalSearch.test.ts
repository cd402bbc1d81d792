import { advanceSearch, createTotalSearch, hasOverrun } from '@/domain/totalSearch';

import { buildSample } from '../support/builders';

/** Applies one frame every 500 ms. Null is an unreadable frame. */
function searchFrames(kind, texts) {
  return texts
    .map((text, index) => text && buildSample(text, index * 500))
    .reduce(advanceSearch, createTotalSearch(kind));
}

test.each([
  ['start', ['4.356'], undefined],
  ['start', ['4.356', '4.356'], 4.356],
  ['start', ['4.356', '4.358', '4.356'], undefined],
  ['start', ['4.356', null, '4.356'], undefined],
  ['start', ['4.350', '4.35'], undefined],
  ['start', ['4.356', '4.356', '0.000', '0.000'], 4.356],
  ['start', ['4.356', '888.888', '888.888', '0.000', '0.000'], 0],
  ['start', ['12345678.000', '12345678.000'], undefined],
  ['stop', ['4.712', '4.712'], 4.712],
  ['stop', ['4.100', '4.200', '4.263', '4.263'], undefined],
  ['stop', ['4.700', '4.700'], 4.7],
])('the %s search of %j offers %s', (kind, texts, expectedTotal) => {
  expect(searchFrames(kind, texts).result?.value).toBe(expectedTotal);
});

test('a truncated total is never offered', () => {
  const samples = [0, 5000].map((timeMs) => ({
    ...buildSample('5.900', timeMs),
    isTruncated: true,
  }));

  expect(samples.reduce(advanceSearch, createTotalSearch('stop')).result).toBeNull();
});

test.each([
  ['stop', ['4.100', null, '4.200', '4.263'], true],
  ['stop', ['4.263', '4.268', '4.263'], false],
  ['stop', ['4.263', '4.268', '4.263', '4.268'], false],
  ['stop', ['3.299', '4.263', '14.06'], false],
  ['start', ['4.100', '4.200', '4.263'], false],
])('the %s search of %j detects an overrun: %s', (kind, texts, expected) => {
  expect(hasOverrun(searchFrames(kind, texts))).toBe(expected);
});
