import { decodeTexts } from '@/reader/decodeTexts';
import { SYMBOLS } from '@/reader/networkFormat';

function createColumn(probabilities: Record<string, number>): number[] {
  return SYMBOLS.map((symbol) => probabilities[symbol] ?? 0);
}

test.each([
  { name: 'drops blanks', path: '_4_._7_', expectedText: '4.7' },
  { name: 'merges adjacent repeats', path: '44..77', expectedText: '4.7' },
  { name: 'keeps repeats that a blank separates', path: '0.0_0', expectedText: '0.00' },
  { name: 'returns an empty text for blank columns', path: '___', expectedText: '' },
])('$name', ({ path, expectedText }) => {
  const columns = [...path].map((symbol) => createColumn({ [symbol]: 1 }));

  expect([...decodeTexts(columns)]).toEqual([[expectedText, 1]]);
});

test('sums the paths that spell the same text', () => {
  const column = createColumn({ _: 0.5, 7: 0.5 });

  expect(Object.fromEntries(decodeTexts([column, column]))).toEqual({ '': 0.25, 7: 0.75 });
});
