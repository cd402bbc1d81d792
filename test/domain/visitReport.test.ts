import { buildVisitReport } from '@/domain/visitReport';

import { buildDraw, buildDraws } from '../support/builders';

const retestDraw = buildDraw({ siteId: 'maple', gpm: 8.42 });
const slowDraw = buildDraw({ siteId: 'maple', gpm: 4.62, offsetGal: 1 });
const premiumDraw = buildDraw({ siteId: 'maple', grade: 'Premium', gpm: 11, mode: 'camera' });
const dieselDraw = buildDraw({ siteId: 'maple', grade: 'Diesel', gpm: 30, offsetGal: 0 });
const earlierVisitDraw = buildDraw({ siteId: 'maple', gpm: 5.48, minutesAgo: 48 * 60 });
const draws = [retestDraw, premiumDraw, dieselDraw, slowDraw];
const report = buildVisitReport(draws, [...draws, earlierVisitDraw], false);

test('a retest replaces the earlier result in the status counts', () => {
  expect(report.statusCounts).toEqual([
    { status: 'inRange', count: 1 },
    { status: 'slow', count: 0 },
    { status: 'overLimit', count: 1 },
  ]);
});

test('a fuel without a status is counted as not rated', () => {
  expect(report.unratedCount).toBe(1);
});

test('a slow result that was retested in range has no likely cause', () => {
  expect(report.likelyCauses).toEqual([]);
});

test('a retest is compared with the draw before it', () => {
  expect(report.retests).toEqual([{ draw: retestDraw, previousDraw: slowDraw, deltaGpm: 3.8 }]);
});

test('the latest result is compared with the earlier visit', () => {
  expect(report.earlierVisitChanges).toEqual([
    { draw: retestDraw, previousDraw: earlierVisitDraw, deltaGpm: 2.94 },
  ]);
});

test('the gallons dispensed include offsets and replaced results', () => {
  expect(report.dispensedVolumes.map(({ fuel, volumeGal }) => [fuel.grade, volumeGal])).toEqual([
    ['Regular', 8.02],
    ['Premium', 6],
    ['Diesel', 15],
  ]);
});

test.each([
  { drawCount: 100, hasEverEvictedDraw: true, expectedResult: true },
  { drawCount: 100, hasEverEvictedDraw: false, expectedResult: false },
  { drawCount: 90, hasEverEvictedDraw: true, expectedResult: true },
  { drawCount: 89, hasEverEvictedDraw: true, expectedResult: false },
])(
  'isPossiblyIncomplete is $expectedResult for the oldest visit of $drawCount draws when hasEverEvictedDraw is $hasEverEvictedDraw',
  ({ drawCount, hasEverEvictedDraw, expectedResult }) => {
    const allDraws = buildDraws(drawCount);

    const oldestReport = buildVisitReport(allDraws.slice(-5), allDraws, hasEverEvictedDraw);

    expect(oldestReport.isPossiblyIncomplete).toBe(expectedResult);
  },
);

test('a visit that began after the oldest draw is complete, even on the same day', () => {
  const allDraws = buildDraws(100);

  expect(buildVisitReport(allDraws.slice(0, 99), allDraws, true).isPossiblyIncomplete).toBe(false);
});
