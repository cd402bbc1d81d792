import { parseTotal } from '@/reader/parseTotal';

/** Parses a row of 100 px digits in a 480 px frame. */
function parseText(text: string, { confidence = 1, firstX = 100, lastX = 380 } = {}) {
  const rowPoints = [firstX, lastX].map((x) => ({ x, y: 70, digitHeight: 100 }));
  return parseTotal({ text, confidence }, rowPoints, 480);
}

test('counts trailing zeros as decimals', () => {
  expect(parseText('004.700')).toMatchObject({ value: 4.7, decimalCount: 3 });
});

test.each(['', '95', '.710', '471.', '4.7.1', '#4.710', '4.71#', '4.~~'])(
  'rejects the text "%s"',
  (text) => {
    expect(parseText(text)).toBeNull();
  },
);

test.each([
  { confidence: 0.64, isAccepted: false },
  { confidence: 0.65, isAccepted: true },
])('accepts a confidence of $confidence: $isAccepted', ({ confidence, isAccepted }) => {
  expect(parseText('4.710', { confidence }) !== null).toBe(isAccepted);
});

test.each([
  { text: '4.710', firstX: 37, isAccepted: false },
  { text: '4.710', firstX: 38, isAccepted: true },
  { text: '14.710', firstX: 10, isAccepted: true },
])('accepts $text starting at x = $firstX: $isAccepted', ({ text, firstX, isAccepted }) => {
  expect(parseText(text, { firstX }) !== null).toBe(isAccepted);
});

test.each([
  { text: '4.7', lastX: 426, isAccepted: false },
  { text: '4.7', lastX: 424, isAccepted: true },
  { text: '4.710', lastX: 454, isAccepted: false },
  { text: '4.710', lastX: 452, isAccepted: true },
])('accepts $text ending at x = $lastX: $isAccepted', ({ text, lastX, isAccepted }) => {
  expect(parseText(text, { lastX }) !== null).toBe(isAccepted);
});
