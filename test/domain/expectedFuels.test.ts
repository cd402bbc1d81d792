import { listExpectedGasolineFuels } from '@/domain/expectedFuels';

import { buildDraw } from '../support/builders';

/** Each visit is a list of pump numbers and grades, such as "1 Regular, 2 Premium". */
function listExpectedGrades(visitTexts) {
  const [visitDraws, ...otherVisits] = visitTexts.map((visitText) =>
    visitText.split(', ').map((drawText) => {
      const [pumpNumber, grade] = drawText.split(' ');
      return buildDraw({ pumpNumber, grade });
    }),
  );
  return listExpectedGasolineFuels(visitDraws, otherVisits).map(({ grade }) => grade);
}

test.each([
  ['one pump skipped Midgrade', ['1 Regular, 1 Premium, 2 Regular']],
  ['a first visit has covered only Regular', ['1 Regular, 2 Regular, 3 Regular']],
  ['the only earlier visit covered one grade', ['1 Premium', '3 Regular, 4 Regular']],
  ['earlier visits covered only Diesel', ['1 Regular', '9 Diesel', '9 Diesel']],
  ['an earlier visit had Midgrade', ['1 Regular', '1 Regular, 1 Premium', '2 Midgrade']],
  ['Midgrade is first tested today', ['1 Midgrade', '1 Regular, 1 Premium']],
])('expects all three grades when %s', (_, visitTexts) => {
  expect(listExpectedGrades(visitTexts)).toEqual(['Regular', 'Midgrade', 'Premium']);
});

test.each([
  ['an earlier visit skipped it', ['1 Regular', '1 Regular, 1 Premium']],
  ['two pumps skipped it', ['1 Regular, 1 Premium, 2 Regular, 2 Premium']],
])('omits Midgrade when %s', (_, visitTexts) => {
  expect(listExpectedGrades(visitTexts)).toEqual(['Regular', 'Premium']);
});

test('expects one grade when two earlier visits covered no other', () => {
  expect(listExpectedGrades(['1 Premium', '1 Premium', '1 Premium'])).toEqual(['Premium']);
});
