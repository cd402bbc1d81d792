import { preventAutoConversion } from '@/export/preventAutoConversion';

test.each([
  ['a numeric date', ['1-2', '3/4', '7-11', '1 - 2', '1/8/27', '2027-01-08T09:40:00']],
  ['a date with a month name', ['May 5', 'MAR1', 'SEPT2', '5-Dec', 'January 8, 2027 2:30 PM']],
  ['a date with a weekday', ['Friday 1/8/27', 'Fri, Jan 8']],
  ['a time', ['2 A', '2 p', '2AM', '12:30', '1:2']],
  ['a number that would lose characters', ['007', '1.10', '5.', '.5', '1,000', '1 1/2']],
  ['a number in scientific notation', ['1E5', '1.5e-3', '1.E5', '123456789012']],
  ['a percentage or an amount', ['10%', '$5', '(5)']],
  ['a boolean or an error value', ['true', 'FALSE', '#N/A', '#REF!']],
])('prefixes %s with an apostrophe', (_, texts) => {
  expect(texts.map(preventAutoConversion)).toEqual(texts.map((text) => `'${text}`));
});

test.each([
  ['a number that displays as typed', ['0', '4', '10', '1.5', '12345678901']],
  ['a pump number', ['2A', '2P', '1E', '2 B', '1A-2A', '#4', '1 & 2', 'TRUCK-12AB']],
  ['a site name', ['Maple St', '7-Eleven', '5 May St', 'Market 5', 'ampm 42', 'Sun 76', 'May']],
  ['a grade name', ['E85', 'E10', 'K-1', '87 Octane']],
  ['a note', ['3/4" hose', 'Back on May 5', '...']],
])('preserves %s', (_, texts) => {
  expect(texts.map(preventAutoConversion)).toEqual(texts);
});
