import * as fc from 'fast-check';

import { calculateCropRegion, isSidewaysPhoto } from '@/domain/framing';

import { assertProperty } from '../support/assertProperty';

test.each([
  [1080, 1920, { originX: 20, originY: 811, width: 1040, height: 297 }],
  [1440, 1920, { originX: 200, originY: 811, width: 1040, height: 297 }],
  [1080, 2400, { originX: 20, originY: 1051, width: 1040, height: 297 }],
])('maps the padded box to a %i x %i photo', (width, height, expectedRegion) => {
  expect(calculateCropRegion({ width, height })).toEqual(expectedRegion);
});

test('the crop is whole pixels inside any photo', () => {
  const length = fc.integer({ min: 120, max: 9000 });
  assertProperty(
    fc.property(fc.record({ width: length, height: length }), (photo) => {
      const region = calculateCropRegion(photo);
      expect(Object.values(region).every((value) => Number.isInteger(value) && value >= 0)).toBe(
        true,
      );
      expect(region.originX + region.width).toBeLessThanOrEqual(photo.width);
      expect(region.originY + region.height).toBeLessThanOrEqual(photo.height);
    }),
  );
});

test.each([
  [1920, 1080, true],
  [1080, 1920, false],
])('a %i x %i photo is sideways: %s', (width, height, expected) => {
  expect(isSidewaysPhoto({ width, height })).toBe(expected);
});
