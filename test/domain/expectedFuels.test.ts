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
  return listExpectedGasolineFuels(visitDraws, otherVisits.flat()).map(({ grade }) => grade);
}

const TWO_GRADE_VISIT = '1 Regular, 1 Premium, 2 Regular, 2 Premium';

test.each([
  ['a first visit has not reached Premium', ['1 Regular, 2 Regular, 1 Midgrade, 2 Midgrade']],
  ['a first visit has not reached Midgrade', [TWO_GRADE_VISIT]],
  ['earlier visits were repairs of one hose', ['1 Regular', '3 Regular', '5 Premium']],
  ['an earlier visit covered one pump', ['1 Regular', '1 Regular, 1 Premium']],
  ['earlier visits covered only Diesel', ['1 Regular', '9 Diesel', '9 Diesel']],
  ['an earlier visit had Midgrade', ['1 Regular', TWO_GRADE_VISIT, '2 Midgrade']],
  ['Midgrade is first tested today', ['1 Midgrade', TWO_GRADE_VISIT]],
])('expects all three grades when %s', (_, visitTexts) => {
  expect(listExpectedGrades(visitTexts)).toEqual(['Regular', 'Midgrade', 'Premium']);
});

test('omits Midgrade when an earlier visit skipped it at two pumps', () => {
  expect(listExpectedGrades(['1 Regular', TWO_GRADE_VISIT])).toEqual(['Regular', 'Premium']);
});
