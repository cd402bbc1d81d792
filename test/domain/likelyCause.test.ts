import { GRADES } from '@/domain/grade';
import { findLikelyCauses } from '@/domain/likelyCause';

import { buildDraw } from '../support/builders';

/** Each row holds one pump's Regular, Midgrade, Premium and Diesel rates. Null is not tested. */
function findCauses(gpmRows, siteId = 'maple') {
  const draws = gpmRows.flatMap((gpmRow, pumpIndex) =>
    gpmRow.flatMap((gpm, gradeIndex) => {
      const tags = { siteId, pumpNumber: String(pumpIndex + 1), grade: GRADES[gradeIndex] };
      return gpm === null ? [] : buildDraw({ gpm, ...tags });
    }),
  );
  return findLikelyCauses(draws);
}

test('one pump slow on every grade points to its hanging hardware', () => {
  expect(
    findCauses([
      [8, 8, 8],
      [5, 5, 5],
    ]),
  ).toEqual([{ kind: 'hangingHardware', pumpNumber: '2' }]);
});

test('diesel, which has its own hose, does not clear a slow gasoline hose', () => {
  expect(findCauses([[5, 5, 5, 12]])).toEqual([{ kind: 'hangingHardware', pumpNumber: '1' }]);
});

test.each([
  ['another grade at that pump', [[5, 8]]],
  ['that grade at another pump', [[5], [8]]],
])('one slow result points to its filter when %s is not slow', (_, gpmRows) => {
  expect(findCauses(gpmRows)).toEqual([
    { kind: 'dispenserFilter', grade: 'Regular', pumpNumbers: ['1'] },
  ]);
});

test('one grade slow at some of its pumps is one cause that names them', () => {
  expect(findCauses([[5], [8], [2]])).toEqual([
    { kind: 'dispenserFilter', grade: 'Regular', pumpNumbers: ['1', '3'] },
  ]);
});

test('one grade slow on every pump tested points to its supply', () => {
  expect(findCauses([[8, 8, 4], [8, 8, 5], [8]])).toEqual([
    { kind: 'gradeSupply', grade: 'Premium', pumpNumbers: ['1', '2'] },
  ]);
});

test.each([
  [1.5, 'leakDetector'],
  [3.49, 'leakDetector'],
  [3.5, 'gradeSupply'],
  [5.99, 'gradeSupply'],
  [6, 'dispenserFilter'],
])('a grade at 3 GPM on one pump and %f on the other points to %s', (gpm, expectedKind) => {
  expect(findCauses([[3], [gpm]]).map((cause) => cause.kind)).toEqual([expectedKind]);
});

test('a grade that is slow everywhere is no evidence against a hose', () => {
  expect(
    findCauses([
      [5, null, 4],
      [8, null, 4],
    ]),
  ).toEqual([
    { kind: 'gradeSupply', grade: 'Premium', pumpNumbers: ['1', '2'] },
    { kind: 'dispenserFilter', grade: 'Regular', pumpNumbers: ['1'] },
  ]);
});

test.each([
  ['no draws', []],
  ['results in range or over the limit', [[6, 10, 11]]],
  ['a single slow result', [[2]]],
  ['slow results that share neither pump nor grade', [[5], [null, 5]]],
  [
    'low diesel rates',
    [
      [null, null, null, 4],
      [null, null, null, 4],
    ],
  ],
])('finds no cause for %s', (_, gpmRows) => {
  expect(findCauses(gpmRows)).toEqual([]);
});

test('finds no cause for unassigned draws', () => {
  expect(findCauses([[4], [4]], null)).toEqual([]);
});

test('diesel at 3 GPM on every pump points to its leak detector', () => {
  const dieselRow = [null, null, null, 3];
  expect(findCauses([dieselRow, dieselRow])).toEqual([
    { kind: 'leakDetector', grade: 'Diesel', pumpNumbers: ['1', '2'] },
  ]);
});
