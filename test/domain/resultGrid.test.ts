import { getFuelName } from '@/domain/grade';
import { buildNarrowGrids, countUntestedCells, isMidgradeOmitted } from '@/domain/resultGrid';

import { buildDraw } from '../support/builders';

/** Returns each grid as lines of text: the grade names, then one line per pump. */
function formatGrids(grids) {
  return grids.map(({ fuels, rows }) => [
    fuels.map(getFuelName).join(' '),
    ...rows.map(
      ({ pumpNumber, cells }) =>
        `${pumpNumber}: ${cells.map(({ draw }) => draw?.gpm ?? '-').join(' ')}`,
    ),
  ]);
}

test('orders pumps naturally and grades by octane', () => {
  const draws = [
    buildDraw({ pumpNumber: '10', grade: 'Premium', gpm: 7 }),
    buildDraw({ pumpNumber: '2A', gpm: 8 }),
    buildDraw({ pumpNumber: '2', gpm: 9 }),
  ];

  expect(formatGrids(buildNarrowGrids(draws))).toEqual([
    ['Regular Premium', '2: 9 -', '2A: 8 -', '10: - 7'],
  ]);
});

test('a diesel-only pump has no gasoline left to test', () => {
  const draws = [buildDraw(), buildDraw({ pumpNumber: '12', grade: 'Diesel', gpm: 30 })];

  expect(formatGrids(buildNarrowGrids(draws, []))).toEqual([
    ['Regular Midgrade Premium', '1: 8 - -'],
    ['Diesel', '12: 30'],
  ]);
});

test('a grid has at most three columns', () => {
  const draws = [
    ...['Diesel', 'E85'].map((grade) => buildDraw({ grade })),
    ...['K-1', 'DEF'].map((gradeOther) => buildDraw({ grade: 'Other', gradeOther })),
  ];

  expect(formatGrids(buildNarrowGrids(draws))).toEqual([
    ['Diesel E85 DEF', '1: 8 8 8'],
    ['K-1', '1: 8'],
  ]);
});

test('a visit in progress lists the pumps of earlier visits, without their results', () => {
  const draws = [buildDraw()];

  const grids = buildNarrowGrids(draws, [buildDraw({ pumpNumber: '2' })]);

  expect(formatGrids(grids)).toEqual([['Regular Midgrade Premium', '1: 8 - -', '2: - - -']]);
  expect(countUntestedCells(grids)).toBe(5);
});

test('a fuel other than gasoline is left to test only at a pump known to have it', () => {
  const draws = [
    buildDraw({ pumpNumber: '2', grade: 'E85' }),
    buildDraw({ pumpNumber: '11', grade: 'Diesel' }),
  ];

  const grids = buildNarrowGrids(draws, [buildDraw({ pumpNumber: '12', grade: 'Diesel' })]);

  expect(countUntestedCells(grids)).toBe(1);
});

test.each([
  ['Regular', true],
  ['Midgrade', false],
  ['Diesel', false],
])('for grids of only %s, isMidgradeOmitted is %s', (grade, isOmitted) => {
  expect(isMidgradeOmitted(buildNarrowGrids([buildDraw({ grade })]))).toBe(isOmitted);
});
