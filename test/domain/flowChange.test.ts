import { integer, property } from 'fast-check';

import { findFlowChange } from '@/domain/flowChange';
import { formatGpm } from '@/utils/formatNumbers';

import { assertProperty } from '../support/assertProperty';
import { buildDraw } from '../support/builders';

/** Takes the options of each draw, newest first. */
function buildSiteDraws(...drawOptions) {
  return drawOptions.map((options) => buildDraw({ siteId: 'maple', ...options }));
}

function findDeltaGpm(gpm, previousGpm) {
  const draws = [gpm, previousGpm].map((exactGpm) => ({
    ...buildDraw({ siteId: 'maple' }),
    gpm: exactGpm,
  }));
  return findFlowChange(draws[0], draws).deltaGpm;
}

test('compares a draw with the one just before it, not with a later or an older one', () => {
  const draws = buildSiteDraws({ gpm: 9 }, { gpm: 8.42 }, { gpm: 4.62 }, { gpm: 3 });

  expect(findFlowChange(draws[1], draws)).toEqual({
    draw: draws[1],
    previousDraw: draws[2],
    deltaGpm: 3.8,
  });
});

test.each([
  ['site', {}, { siteId: 'harbor' }],
  ['pump', {}, { pumpNumber: '2' }],
  ['grade', {}, { grade: 'Premium' }],
  ['grade name', { grade: 'Other', gradeOther: 'DEF' }, { grade: 'Other', gradeOther: 'K-1' }],
])('ignores a draw with another %s', (_, options, previousOptions) => {
  const draws = buildSiteDraws(options, previousOptions);

  expect(findFlowChange(draws[0], draws)).toBeNull();
});

test('never compares unassigned draws', () => {
  const draws = buildSiteDraws({ siteId: null }, { siteId: null });

  expect(findFlowChange(draws[0], draws)).toBeNull();
});

test.each([
  [8.424, 4.616, 3.8],
  [8.005, 8.004, 0.01],
  [8.004, 7.996, 0],
  [4.62, 5.48, -0.86],
])('%f GPM after %f GPM is a change of %f', (gpm, previousGpm, expectedDeltaGpm) => {
  expect(findDeltaGpm(gpm, previousGpm)).toBe(expectedDeltaGpm);
});

test('the change always equals the difference between the displayed rates', () => {
  const gpmArbitrary = integer({ min: 1, max: 99_999 }).map((milliGpm) => milliGpm / 1000);
  const parseHundredths = (gpm) => Number(formatGpm(gpm).replace('.', ''));

  assertProperty(
    property(gpmArbitrary, gpmArbitrary, (gpm, previousGpm) => {
      expect(parseHundredths(findDeltaGpm(gpm, previousGpm))).toBe(
        parseHundredths(gpm) - parseHundredths(previousGpm),
      );
    }),
  );
});
