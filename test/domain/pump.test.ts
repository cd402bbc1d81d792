import { getNextPumpNumber, parsePumpNumber } from '@/domain/pump';
import { compareNaturally } from '@/domain/text';

test.each([
  [' 2a ', '2A'],
  ['04', '4'],
  ['0', '0'],
  ['TRUCK-12AB', 'TRUCK-12AB'],
])('parses the pump number %j as %j', (text, expectedPumpNumber) => {
  expect(parsePumpNumber(text).value).toBe(expectedPumpNumber);
});

test.each([
  [' ', 'Pump number is required.'],
  ['12345678901', 'Pump number is too long: 11 characters, and the limit is 10.'],
])('rejects the pump number %j', (text, expectedMessage) => {
  expect(parsePumpNumber(text).message).toBe(expectedMessage);
});

test('sorts pump numbers by value', () => {
  expect(['10', '2B', '2', '2A'].sort(compareNaturally)).toEqual(['2', '2A', '2B', '10']);
});

test.each([
  ['9', '10'],
  ['2A', '2B'],
  ['2B', '3A'],
  ['EAST', null],
])('the pump after %j is %j', (pumpNumber, expectedPumpNumber) => {
  expect(getNextPumpNumber(pumpNumber)).toBe(expectedPumpNumber);
});
