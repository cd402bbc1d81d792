import { getFuelName, listDistinctFuels, parseFuel, STANDARD_FUELS } from '@/domain/grade';

const kerosene = { grade: 'Other', gradeOther: 'Kerosene' };

test.each([
  [' Race 100 ', { grade: 'Other', gradeOther: 'Race 100' }],
  ['KEROSENE', kerosene],
  ['premium', { grade: 'Premium', gradeOther: null }],
])('parses the grade name %j as %j', (text, expectedFuel) => {
  expect(parseFuel(text, [...STANDARD_FUELS, kerosene]).value).toEqual(expectedFuel);
});

test.each([
  ['', 'Grade name is required.'],
  ['a'.repeat(21), 'Grade name is too long: 21 characters, and the limit is 20.'],
])('rejects the grade name %j', (text, expectedMessage) => {
  expect(parseFuel(text, []).message).toBe(expectedMessage);
});

test('lists each fuel once, standard grades first', () => {
  const diesel = { grade: 'Diesel', gradeOther: null };
  const fuels = [kerosene, diesel, { grade: 'Other', gradeOther: 'DEF' }, kerosene, diesel];
  expect(listDistinctFuels(fuels).map(getFuelName)).toEqual(['Diesel', 'DEF', 'Kerosene']);
});
