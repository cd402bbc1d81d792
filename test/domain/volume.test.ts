import * as fc from 'fast-check';

import { calculateNetGal, isPossiblePreviousSale, parseReading, parseTotal } from '@/domain/volume';

import { assertProperty } from '../support/assertProperty';

test.each([
  ['5.5', 5.5],
  ['5,5', 5.5],
  ['05.500', 5.5],
  [' 5.5 ', 5.5],
  ['\u00a05.5\n', 5.5],
  ['.5', 0.5],
  ['5.', 5],
  ['0', 0],
  ['999.999', 999.999],
])('parses the reading %j as %d', (text, expectedGal) => {
  expect(parseReading(text)).toEqual({ isValid: true, value: expectedGal });
});

test.each([
  ['', 'Enter the gallons.'],
  [' . ', 'Enter the gallons.'],
  ['5.5001', 'Use at most 3 decimals.'],
  ['5.5.0', 'Use one decimal point and no thousands separator.'],
  ['1,234.5', 'Use one decimal point and no thousands separator.'],
  ['-5', 'Leave out the plus or minus sign.'],
  ['+5', 'Leave out the plus or minus sign.'],
  ['5 gal', 'Use digits only, with no letters or symbols.'],
  ['1e2', 'Use digits only, with no letters or symbols.'],
  ['$5', 'Use digits only, with no letters or symbols.'],
  ['5 5', 'Remove the space inside the number.'],
  ['1000', 'Too large. Enter 0 to 999.999 gallons.'],
])('rejects the reading %j with %j', (text, expectedMessage) => {
  expect(parseReading(text)).toEqual({ isValid: false, message: expectedMessage });
});

test('accepts the largest total', () => {
  expect(parseTotal('9999999.999').value).toBe(9_999_999.999);
});

test.each([8, 5000])('rejects a total of %d digits as too large', (digitCount) => {
  expect(parseTotal('1'.repeat(digitCount)).message).toBe(
    'Too large. Enter 0 to 9999999.999 gallons.',
  );
});

test('every spelling of a total parses to the same value', () => {
  const separators = fc.constantFrom('.', ',');
  const prefixes = fc.constantFrom('', ' ', '0', ' 00');
  assertProperty(
    fc.property(
      fc.nat(9_999_999),
      fc.nat(999),
      separators,
      prefixes,
      (whole, thousandths, separator, prefix) => {
        const text = `${prefix}${whole}${separator}${String(thousandths).padStart(3, '0')} `;
        expect(parseTotal(text).value).toBe((whole * 1000 + thousandths) / 1000);
      },
    ),
  );
});

test('any accepted text gives a whole number of milligallons within range', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- e'), maxLength: 8 });
  assertProperty(
    fc.property(texts, (text) => {
      const { isValid, value } = parseReading(text);
      fc.pre(isValid);
      expect(String(value)).toMatch(/^\d{1,3}(\.\d{1,3})?$/);
    }),
  );
});

test('subtracts totals without floating-point residue', () => {
  expect(calculateNetGal(1023.9, 1024.4, 0.5)).toBe(0);
});

test.each([
  [0, false],
  [0.001, true],
  [999.999, true],
  [1000, false],
])('a start total of %d may be the previous sale: %s', (startTotal, expected) => {
  expect(isPossiblePreviousSale(startTotal)).toBe(expected);
});
