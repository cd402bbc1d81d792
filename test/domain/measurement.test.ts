import { calculateMeasurement } from '@/domain/measurement';
import { formatGpm } from '@/utils/formatNumbers';

function measureReading(readingGal, offsetGal, elapsedMs) {
  const meterValues = { mode: 'manual', readingGal, startTotal: null, stopTotal: null };
  return calculateMeasurement(meterValues, offsetGal, elapsedMs);
}

function measureTotals(startTotal, stopTotal, offsetGal) {
  return calculateMeasurement(
    { mode: 'camera', readingGal: null, startTotal, stopTotal },
    offsetGal,
    30_000,
  );
}

test.each([
  [1, 3, 11_800, '10.17'],
  [0, 100, 15_000, '400.00'],
  [0, 90, 45_000, '120.00'],
  [0, 5, 15_000, '20.00'],
  [0, 3.03, 10_000, '18.18'],
  [0, 20, 95_000, '12.63'],
  [0, 5, 45_000, '6.67'],
  [0, 8.055, 60_000, '8.06'],
])(
  'offset %d, reading %d and %d ms display as %s GPM',
  (offsetGal, readingGal, elapsedMs, expectedText) => {
    expect(formatGpm(measureReading(readingGal, offsetGal, elapsedMs).value.gpm)).toBe(
      expectedText,
    );
  },
);

test('a rate of exactly 10 GPM has no floating-point excess', () => {
  expect(measureReading(5.15, 1, 24_900).value.gpm).toBe(10);
});

test('keeps the rate at full precision', () => {
  expect(measureReading(5, 0, 45_000).value.gpm).toBe(6.666666666666667);
});

test.each([
  [999, 'Draw too short.'],
  [1000, undefined],
])('a draw of %d ms gives the message %j', (elapsedMs, expectedMessage) => {
  expect(measureReading(1, 0, elapsedMs).message).toBe(expectedMessage);
});

test.each([
  [0.5, 'Reading must exceed the start offset.'],
  [0.501, undefined],
])('a reading of %d from offset 0.5 gives the message %j', (readingGal, expectedMessage) => {
  expect(measureReading(readingGal, 0.5, 30_000).message).toBe(expectedMessage);
});

test('subtracts the start total and the offset from the stop total', () => {
  expect(measureTotals(1234.1, 1238.6, 0.5).value).toMatchObject({ netGal: 4, gpm: 8 });
});

test.each([3.356, 4.356])(
  'rejects a stop total of %d after a start total of 4.356',
  (stopTotal) => {
    expect(measureTotals(4.356, stopTotal, 0).message).toBe(
      'Stop total must be greater than start total.',
    );
  },
);
