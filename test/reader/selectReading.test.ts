import { selectReading } from '@/reader/selectReading';

function selectFromPasses(...passes: Record<string, number>[]) {
  return selectReading(passes.map((pass) => new Map(Object.entries(pass))));
}

test('averages the probability of a text over the passes', () => {
  expect(selectFromPasses({ '22.41': 0.75, '22.91': 0.25 }, { '22.91': 1 })).toEqual({
    text: '22.91',
    confidence: 0.625,
  });
});

test('has no confidence when no text is probable', () => {
  expect(selectFromPasses({})).toEqual({ text: '', confidence: 0 });
});

test('pools the texts of a running dispenser that agree up to the tenths', () => {
  expect(selectFromPasses({ '4.7~~': 0.5, '4.78~': 0.25, '4.788': 0.125, '4.1~~': 0.125 })).toEqual(
    { text: '4.700', confidence: 0.875, isTruncated: true },
  );
});

test('does not truncate a steady display whose last digit is in doubt', () => {
  expect(selectFromPasses({ '4.718': 0.5, '4.710': 0.25, '4.71~': 0.25 })).toEqual({
    text: '4.718',
    confidence: 0.5,
  });
});

test('does not truncate when the tenths are changing', () => {
  expect(selectFromPasses({ '4.~~': 1 })).toEqual({ text: '4.~~', confidence: 1 });
});
